export { CheckVaultScreen as default } from '../../../features/settings/integrity/CheckVaultScreen';
