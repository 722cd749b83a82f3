export { ReorderScreen as default } from '../../../features/authenticator/ReorderScreen';
