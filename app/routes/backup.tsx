import { BackupScreen } from '@/screens/backup/BackupScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Backup: undefined;
  }
}

export const backupRoutes: StackRoute[] = [
  { name: 'Backup', path: 'backup', getScreen: () => BackupScreen },
];
