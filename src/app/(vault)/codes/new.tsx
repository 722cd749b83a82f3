export { NewAccountScreen as default } from '../../../features/authenticator/NewAccountScreen';
