import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Merchant: { name: string };
  }
}

export const insightRoutes: StackRoute[] = [];
