import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Backup: undefined;
  }
}

export const backupRoutes: StackRoute[] = [];
