export { ScanScreen as default } from '../../../features/authenticator/ScanScreen';
