export { EditAccountScreen as default } from '../../../features/authenticator/EditAccountScreen';
