import type { CostFilter } from '@waypurse/domain/vehicles/costs';

import { MileageScreen } from '@/screens/vehicles/MileageScreen';
import { VehicleCostsScreen } from '@/screens/vehicles/VehicleCostsScreen';
import { VehicleScreen } from '@/screens/vehicles/VehicleScreen';
import { VehiclesScreen } from '@/screens/vehicles/VehiclesScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Vehicles: undefined;
    Vehicle: { id: string };
    VehicleCosts: { id: string } & Partial<CostFilter>;
    VehicleMileage: { id: string };
  }
}

export const vehicleRoutes: StackRoute[] = [
  { name: 'Vehicles', path: 'vehicles', getScreen: () => VehiclesScreen },
  { name: 'Vehicle', path: 'vehicles/:id', getScreen: () => VehicleScreen },
  { name: 'VehicleCosts', path: 'vehicles/:id/costs', getScreen: () => VehicleCostsScreen },
  { name: 'VehicleMileage', path: 'vehicles/:id/mileage', getScreen: () => MileageScreen },
];
