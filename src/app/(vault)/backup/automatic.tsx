export { AutomaticBackupScreen as default } from '../../../features/backup/AutomaticBackupScreen';
