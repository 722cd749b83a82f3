export { ImportBackupScreen as default } from '../../../features/backup/ImportBackupScreen';
