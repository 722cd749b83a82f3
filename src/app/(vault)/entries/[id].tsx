export { EntryScreen as default } from '../../../features/passwords/detail/EntryScreen';
