import { getPhotoPath } from '../../src/services/filePaths';
import { buildCompleteContact } from '../completeContact';
import {
  buildContactsWithPhotos,
  createScenario,
  expectCompletion,
  readReceivedContent,
  runTransfer,
} from './scenario';
import { installSimulatedTime } from './simulatedTime';

installSimulatedTime();

test('delivers every field of a contact', async () => {
  const scenario = await createScenario({ contacts: [buildCompleteContact()] });

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('leaves out notes when includeNotes is false', async () => {
  const scenario = await createScenario({ contacts: [{ firstName: 'Ann', notes: 'Secret' }], includeNotes: false });

  await runTransfer(scenario);

  expect((await readReceivedContent(scenario.receiver)).contacts).toMatchObject([{ firstName: 'Ann', notes: '' }]);
});

test('delivers a large photo resized, under the hash of the resized bytes', async () => {
  const scenario = await createScenario({ contacts: buildContactsWithPhotos(1, 1024) });
  scenario.enableResizing();

  await runTransfer(scenario);

  const [contact] = (await readReceivedContent(scenario.receiver)).contacts;
  expect(await scenario.receiver.files.getByteCount(getPhotoPath(contact?.photoHash ?? ''))).toBe(512);
});

test('sends a photo that two contacts share once', async () => {
  const photoBytes = Uint8Array.of(1, 2, 3);
  const scenario = await createScenario({ contacts: ['Ann', 'Bo'].map((firstName) => ({ firstName, photoBytes })) });

  await runTransfer(scenario);

  expect(scenario.receiveFlow.store.getState().transfer?.offer.photoCount).toBe(1);
  await expectCompletion(scenario);
});

test('sends a contact whose photo file is missing without the photo', async () => {
  const scenario = await createScenario({ contacts: buildContactsWithPhotos(1, 100) });
  await scenario.sender.files.deletePath('photos');

  await runTransfer(scenario);

  expect((await readReceivedContent(scenario.receiver)).contacts).toMatchObject([{ photoHash: null }]);
});
