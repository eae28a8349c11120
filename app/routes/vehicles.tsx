import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Vehicles: undefined;
    Vehicle: { id: string };
  }
}

export const vehicleRoutes: StackRoute[] = [];
