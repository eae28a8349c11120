import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Income: undefined;
  }
}

export const incomeRoutes: StackRoute[] = [];
