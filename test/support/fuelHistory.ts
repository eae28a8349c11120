import { addDays } from '@waypurse/domain/calendar/day';
import { listRows } from '@waypurse/domain/ledger/ledger';
import { formatEconomy, getEconomy } from '@waypurse/domain/vehicles/economy';

import { buildLedger, buildRow } from './ledger';

/** One vehicle with a fill on each day. A fill is a full tank in litres unless it says otherwise. */
export function buildFuelHistory(fills, vehicleValues = {}) {
  const vehicle = buildRow('vehicles', vehicleValues);
  const vehicleId = vehicle.id;
  const costs = [];
  const logs = [];
  for (const [index, { reading, quantity, ...values }] of fills.entries()) {
    const cost = buildRow('expenses', {
      vehicleId,
      vehicleCostType: 'fuel',
      date: addDays('2026-06-01', index),
      fuelFill: 'full',
      ...(quantity && { fuelQuantityMilli: quantity * 1000, fuelUnit: 'litre' }),
      ...values,
    });
    costs.push(cost);
    if (reading !== undefined) logs.push({ id: cost.id, vehicleId, date: cost.date, reading });
  }
  const ledger = buildLedger({ vehicles: [vehicle], expenses: costs, 'mileage-logs': logs });
  return { ledger, vehicle, costs };
}

/** The formatted economy of each interval of the ledger's first vehicle. */
export function listEconomyFigures(ledger) {
  const economy = getEconomy(ledger, listRows(ledger, 'vehicles')[0]);
  return economy?.points.map(({ value }) => formatEconomy(value, economy.unit)) ?? [];
}
