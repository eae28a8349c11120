import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Goals: undefined;
    Goal: { id: string };
  }
}

export const goalRoutes: StackRoute[] = [];
