export { PasswordsScreen as default } from '../../../features/passwords/PasswordsScreen';
