import { BackupScreen } from '../../features/backup/backup-screen';
import type { Screens } from '../routes';

export const backupScreens: Screens = { Backup: { component: BackupScreen } };
