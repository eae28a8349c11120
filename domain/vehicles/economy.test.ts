import { buildFuelHistory, listEconomyFigures } from '../../test/support/fuelHistory';
import { getEconomy } from './economy';

const firstTank = { reading: 20_000, quantity: 45 };
const secondTank = { reading: 20_440, quantity: 50 };

function getFigures(fills, vehicleValues?) {
  return listEconomyFigures(buildFuelHistory(fills, vehicleValues).ledger);
}

describe('intervals', () => {
  test('one full tank gives no figure', () => {
    expect(getFigures([firstTank])).toEqual([]);
  });

  test.each([
    ['a partial fill', { reading: 20_200, quantity: 12, fuelFill: 'partial' }],
    ['a full tank without a reading', { quantity: 12 }],
  ])('%s counts towards the next full tank', (_description, fill) => {
    expect(getFigures([firstTank, fill, { reading: 20_500, quantity: 38 }])).toEqual([
      '45.5 UK mpg',
    ]);
  });

  test('a fill after a missed one gives no figure, and starts the next interval', () => {
    const afterMissed = { ...firstTank, fuelFill: 'full_after_missed' };

    expect(getFigures([{ reading: 19_000, quantity: 40 }, afterMissed, secondTank])).toEqual([
      '40.0 UK mpg',
    ]);
  });

  test('a fuel cost without a quantity leaves its interval without a figure', () => {
    expect(getFigures([firstTank, { fuelFill: null }, secondTank])).toEqual([]);
  });

  test('the tank that starts an interval needs no quantity', () => {
    expect(getFigures([{ reading: 20_000 }, secondTank])).toEqual(['40.0 UK mpg']);
  });

  test('a refund is not a fill', () => {
    expect(getFigures([firstTank, { kind: 'refund' }, secondTank])).toEqual(['40.0 UK mpg']);
  });

  test('two full tanks at one reading close one interval', () => {
    const fills = [firstTank, { reading: 20_440, quantity: 45 }, { reading: 20_440, quantity: 5 }];

    expect(getFigures(fills)).toEqual(['40.0 UK mpg']);
  });

  test('fills of one day are ordered by odometer, not by entry', () => {
    const date = '2026-07-01';
    const fills = [
      { ...secondTank, date, createdAt: `${date}T20:00:00.000Z` },
      { ...firstTank, date, createdAt: `${date}T21:00:00.000Z` },
    ];

    expect(getFigures(fills)).toEqual(['40.0 UK mpg']);
  });

  test('the average divides the total distance by the total fuel', () => {
    const { ledger, vehicle } = buildFuelHistory([
      firstTank,
      { reading: 20_040, quantity: 10 },
      { reading: 20_440, quantity: 40 },
    ]);

    expect(getEconomy(ledger, vehicle).average).toBeCloseTo(40, 1);
  });
});

describe('units', () => {
  test.each([
    ['uk_mpg', '40.0 UK mpg'],
    ['us_mpg', '33.3 US mpg'],
    ['litres_per_100km', '7.1 L/100 km'],
  ])('440 mi on 50 L in %s is %s', (economyUnit, expected) => {
    expect(getFigures([firstTank, secondTank], { economyUnit })).toEqual([expected]);
  });

  test.each([
    [null, '11.4 L/100 km'],
    ['uk_mpg', '24.9 UK mpg'],
  ])('440 km on 50 L with economyUnit %s is %s', (economyUnit, expected) => {
    expect(getFigures([firstTank, secondTank], { odometerUnit: 'km', economyUnit })).toEqual([
      expected,
    ]);
  });

  test.each([
    ['uk_gallon', '44.0 UK mpg'],
    ['us_gallon', '44.0 US mpg'],
  ])('440 mi on 10 of %s defaults to %s', (fuelUnit, expected) => {
    expect(getFigures([firstTank, { ...secondTank, quantity: 10, fuelUnit }])).toEqual([expected]);
  });

  test.each(['mi', 'km'])('an electric vehicle is measured in %s/kWh', (odometerUnit) => {
    const charges = [firstTank, { reading: 20_190, quantity: 50 }].map((fill) => ({
      ...fill,
      fuelUnit: 'kwh',
    }));

    expect(getFigures(charges, { odometerUnit })).toEqual([`3.8 ${odometerUnit}/kWh`]);
  });

  test('a plug-in hybrid’s kWh are not added to its litres', () => {
    const charge = { reading: 20_100, quantity: 9, fuelUnit: 'kwh' };

    expect(getFigures([firstTank, charge, secondTank])).toEqual(['40.0 UK mpg']);
  });
});
