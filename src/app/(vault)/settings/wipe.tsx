export { WipeScreen as default } from '../../../features/settings/WipeScreen';
