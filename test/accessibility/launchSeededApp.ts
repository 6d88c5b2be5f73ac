import { putInRange } from '../../dev/fakes/radios';
import { addStarterTemplates } from '../../src/features/messages/services/templateActions';
import { createTransferLink } from '../../src/protocol/transferLink';
import { trashContacts } from '../../src/services/contacts';
import { seedPackage, seedSnapshot } from '../archiveFactories';
import { buildCompleteContact } from '../completeContact';
import { encodeUtf8 } from '../contactFiles';
import { seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';

const ROSTER_WITH_WARNINGS = 'Name,E-mail\nAda,ada\nBen,ben\nCal,cal\nDot,dot\nEve,eve@example.com';

/** Launches the app with content for every screen, and with a receiving phone in range. */
export async function launchSeededApp() {
  const device = await createPresetDevice();
  device.deviceContacts.access = 'full';
  device.deviceContacts.addCard({ firstName: 'Pat' });
  device.documents.queuePickedFile({ name: 'Roster.csv', bytes: encodeUtf8(ROSTER_WITH_WARNINGS) });
  const book = await seedBook(device, {
    contacts: [
      { firstName: 'Abe' },
      { firstName: 'Ann', phone: '+12025550111', company: 'Northlight' },
      { firstName: 'Annie', phone: '+12025550111', company: 'Southlight' },
      buildCompleteContact(),
    ],
  });
  await trashContacts(device, [book.contacts[0].id]);
  await seedSnapshot(device, book.id, 'Year-end');
  await seedPackage(device, [{ firstName: 'Pat', company: 'Harbor Choir' }, { firstName: 'Kim' }]);
  await addStarterTemplates(device);

  const receiver = await createPresetDevice();
  putInRange(device, receiver);
  const stopReceiver = createTransferLink(receiver).advertise({
    advertisementId: 'K7F2',
    deviceName: 'Bo’s phone',
    onError: jest.fn(),
    onOffer: jest.fn(),
  });

  await renderApp(device);
  return { stopReceiver };
}
