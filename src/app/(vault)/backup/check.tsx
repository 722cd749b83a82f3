export { CheckBackupScreen as default } from '../../../features/backup/CheckBackupScreen';
