import { expect, test } from './support/fixtures';

async function openVehicle(phone, account) {
  await phone.signIn(account);
  await phone.pressButton('Vehicles');
  await phone.pressButton(/^Car/);
}

async function seedVehicle(account, reading) {
  const [{ id: vehicleId }] = await account.seedRows('vehicles', [{ purchasePriceMinor: 500_000 }]);
  await account.seedRows('mileage-logs', [{ vehicleId, reading }]);
  return vehicleId;
}

/** Opens an editor with the button `buttonName`, fills it in, saves, and waits until it closes. */
async function submitEditor(phone, buttonName, textsByLabel) {
  await phone.pressButton(buttonName);
  for (const [label, text] of Object.entries(textsByLabel)) await phone.fillField(label, text);
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 4: 300 + 100 from 10,000 to 12,000 miles is 0.20 a mile', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.pressButton('Vehicles');
  await submitEditor(phone, 'Add vehicle', {
    Name: 'Car',
    'Odometer today': '10,000',
    'Purchase price': '5000',
  });

  await submitEditor(phone, 'Log mileage', { Odometer: '12,000' });
  await submitEditor(phone, 'Add a cost', { Amount: '300' });
  await submitEditor(phone, 'Add a cost', { Amount: '100' });

  await expect(page.getByText('£0.20 a mile over 2,000 mi')).toBeVisible();
});

test('acceptance check 5: a reading of 11,000 after 12,000 is rejected', async ({
  page,
  phone,
  account,
}) => {
  await seedVehicle(account, 12_000);
  await openVehicle(phone, account);

  await phone.pressButton('Log mileage');
  await phone.fillField('Odometer', '11,000');
  await phone.pressButton('Save');

  await expect(page.getByRole('dialog')).toContainText('Can’t be lower than 12,000');
  expect(await account.fetchRows('mileage-logs')).toMatchObject([{ reading: 12_000 }]);
});

test('acceptance check 6: a service marked done for 250 becomes the vehicle’s expense', async ({
  page,
  phone,
  account,
}) => {
  const vehicleId = await seedVehicle(account, 47_000);
  await openVehicle(phone, account);
  await submitEditor(phone, 'Add maintenance reminder', {
    Title: 'Oil change',
    'Due at mileage': '48,000',
  });

  await phone.pressButton(/^Oil change/);
  await phone.pressButton('Mark done');
  await phone.fillField('Actual cost', '250');
  await phone.pressButton('Mark done');

  await expect(page.getByRole('button', { name: 'This month, £250.00' })).toBeVisible();
  await expect
    .poll(() => account.fetchRows('expenses'))
    .toMatchObject([{ vehicleId, vehicleCostType: 'service', amountMinor: 25_000 }]);
});

test('an unlikely jump is saved only after it is confirmed', async ({ page, phone, account }) => {
  await seedVehicle(account, 43_000);
  await openVehicle(phone, account);
  await phone.pressButton('Log mileage');
  await phone.fillField('Odometer', '432,000');

  await phone.pressButton('Save');
  await expect(page.getByRole('dialog')).toContainText('That’s 389,000 mi more than on');
  await phone.pressButton('It’s right');
  await phone.pressButton('Save');

  await expect(page.getByRole('button', { name: /Odometer/ })).toContainText('432,000 mi');
});

test('two full tanks give an economy in the chosen unit', async ({ page, phone, account }) => {
  await seedVehicle(account, 20_000);
  await openVehicle(phone, account);

  await submitEditor(phone, 'Add a cost', { Amount: '60', Odometer: '20,000' });
  await submitEditor(phone, 'Add a cost', { Amount: '70', Odometer: '20,440', Quantity: '50' });
  await page.getByRole('radio', { name: 'US mpg' }).click();

  await expect(page.getByText('33.3 US mpg')).toBeVisible();
});

test('deleting a vehicle keeps its expenses, as its dialog says', async ({
  page,
  phone,
  account,
}) => {
  const dialog = page.getByRole('alertdialog');
  const vehicleId = await seedVehicle(account, 20_000);
  await account.seedRows('expenses', [{ vehicleId, amountMinor: 84_000 }]);
  await openVehicle(phone, account);

  await phone.pressButton('Edit vehicle');
  await phone.pressButton('Delete');
  await expect(dialog).toContainText('1 expense, £840.00, will stay in your spending');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await expect.poll(() => account.fetchRows('expenses')).toMatchObject([{ vehicleId: null }]);
});
