import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Events: undefined;
    Event: { id: string };
  }
}

export const eventRoutes: StackRoute[] = [];
