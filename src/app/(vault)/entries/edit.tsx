export { EntryFormScreen as default } from '../../../features/passwords/form/EntryFormScreen';
