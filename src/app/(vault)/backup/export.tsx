export { ExportBackupScreen as default } from '../../../features/backup/ExportBackupScreen';
