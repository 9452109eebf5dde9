export { BackupFlow as default } from '@/features/backup/backup-flow';
