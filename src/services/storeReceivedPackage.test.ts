import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedPackage } from '../../test/archiveFactories';
import { buildContact } from '../../test/factories';
import { listPackages } from '../database/transferPackages';
import { storeReceivedPackage } from './storeReceivedPackage';

const CONTENT = { name: 'Choir', groups: [], contacts: [buildContact({ firstName: 'Ann' })] };

test('stores a package once when its sender retries', async () => {
  const device = await createFakeDevice();
  const firstPackage = await seedPackage(device, CONTENT.contacts);

  await storeReceivedPackage(device, firstPackage, CONTENT);

  expect(await listPackages(device.database, 'received')).toEqual([firstPackage]);
});

test('stores a package that has the id of a sent one', async () => {
  const device = await createFakeDevice();
  const sentPackage = await seedPackage(device, []);
  await device.database.runTransaction((transaction) =>
    transaction.executeStatement("UPDATE transfer_packages SET direction = 'sent', payload_path = NULL"),
  );

  await storeReceivedPackage(device, sentPackage, CONTENT);

  expect(await listPackages(device.database, 'received')).toMatchObject([{ id: sentPackage.id, itemCount: 1 }]);
});
