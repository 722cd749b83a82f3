export { DamagedItemsScreen as default } from '../../../features/settings/integrity/DamagedItemsScreen';
