import { screen, waitFor } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

async function openVehicle(phone, account) {
  await phone.signIn(account);
  await phone.pressButton('Vehicles');
  await phone.pressButton('Car');
  await screen.findByText('Lifetime cost');
}

test('acceptance check 4: 300 + 100 from 10,000 to 12,000 miles is 0.20 a mile', async () => {
  const { phone, account } = await createFixtures();
  const [{ id: vehicleId }] = await account.seedRows('vehicles', [{ purchasePriceMinor: 500_000 }]);
  await account.seedRows('mileage-logs', [{ vehicleId, reading: 10_000 }]);
  await account.seedRows('expenses', [{ vehicleId, amountMinor: 30_000 }]);
  await openVehicle(phone, account);

  await phone.pressButton('Add a cost');
  await phone.fillField('Amount', '100');
  await phone.fillField('Odometer', '12,000');
  await phone.pressButton('Save');

  expect(await screen.findByText('£0.20 a mile over 2,000 mi')).toBeOnTheScreen();
});

test('acceptance check 5: a reading of 11,000 after 12,000 is rejected', async () => {
  const { phone, account } = await createFixtures();
  const [{ id: vehicleId }] = await account.seedRows('vehicles', [{}]);
  await account.seedRows('mileage-logs', [{ vehicleId, reading: 12_000 }]);
  await openVehicle(phone, account);

  await phone.pressButton('Log mileage');
  await phone.fillField('Odometer', '11,000');
  await phone.pressButton('Save');

  expect(await screen.findByText(/Can’t be lower than 12,000/)).toBeOnTheScreen();
  expect(await account.fetchRows('mileage-logs')).toMatchObject([{ reading: 12_000 }]);
});

test('acceptance check 6: a service marked done for 250 becomes the vehicle’s expense', async () => {
  const { phone, account } = await createFixtures();
  const [{ id: vehicleId }] = await account.seedRows('vehicles', [{}]);
  await account.seedRows('reminders', [
    { vehicleId, title: 'Oil change', type: 'vehicle_service', dueAt: null, dueMileage: 48_000 },
  ]);
  await openVehicle(phone, account);

  await phone.pressButton('Oil change');
  await phone.pressButton('Mark done');
  await phone.fillField('Actual cost', '250');
  await phone.pressButton('Mark done');

  await waitFor(async () =>
    expect(await account.fetchRows('expenses')).toMatchObject([
      { vehicleId, vehicleCostType: 'service', amountMinor: 25_000 },
    ]),
  );
  expect(screen.getByLabelText('This month, £250.00')).toBeOnTheScreen();
});
