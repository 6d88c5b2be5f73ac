import { act, fireEvent, screen } from '@testing-library/react-native';
import { listBooks } from '../../src/database/books';
import { findBulkSend } from '../../src/database/bulkSends';
import { listSnapshots } from '../../src/database/snapshots';
import { listTemplates } from '../../src/database/templates';
import { saveTemplate } from '../../src/features/messages/services/templateActions';
import { seedPackage } from '../archiveFactories';
import { buildContacts, listStoredNames, seedBook, type ContactValues } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { fillField, findPressableControl, openTab, performAndFlush, pressControl } from '../userActions';

const FRAME_DURATION_MS = 16;

async function advanceFrames(frameCount: number) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

/** Both taps are handled before the app renders again, as when the JavaScript thread was busy. */
async function tapTwiceInOneFrame(name: string | RegExp) {
  const control = await findPressableControl(name);
  await performAndFlush(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** The second tap follows 240 ms later, when the first action has finished. It hits `secondName`, if that is shown. */
async function tapTwiceSlowly(name: string | RegExp, secondName = name) {
  const control = await findPressableControl(name);
  jest.useFakeTimers();
  fireEvent.press(control);
  await advanceFrames(15);
  const secondControl = screen.queryAllByRole('button', { name: secondName, includeHiddenElements: true }).at(-1);
  if (secondControl) fireEvent.press(secondControl);
  await advanceFrames(30);
  jest.useRealTimers();
}

async function launchWithBook(contacts: ContactValues[] = []) {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts });
  await renderApp(device);
  return { device, book };
}

async function openTemplateStep() {
  const { device } = await launchWithBook(buildContacts(3));
  await performAndFlush(() => saveTemplate(device, { channel: 'wechat', title: 'Hello', subject: '', body: 'Hi' }));
  await openTab('Messages');
  await pressControl('Send “Hello”');
  await pressControl(/^Everyone in this book/);
  return device;
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['within one frame', tapTwiceInOneFrame],
  ['whose first action has finished', tapTwiceSlowly],
])('a double tap %s', (_description, tapTwice) => {
  test('on Save stores one contact and closes only the editor', async () => {
    const { device, book } = await launchWithBook([{ firstName: 'Ann' }]);
    await openTab('Contacts');
    await pressControl(/^Ann/);
    await pressControl('Edit');
    await fillField('Last name', 'Lee');

    await tapTwice('Save');

    expect(await screen.findByRole('heading', { name: 'Ann Lee' })).toBeOnTheScreen();
    expect(await listBooks(device.database)).toMatchObject([{ revision: book.revision + 1 }]);
  });

  test('on Save stores one template', async () => {
    const { device } = await launchWithBook();
    await openTab('Messages');
    await pressControl('New template');
    await fillField('Title', 'Hello');
    await fillField('Message', 'Hi');

    await tapTwice('Save');

    expect(await listTemplates(device.database)).toHaveLength(1);
  });

  test('on Create adds one book', async () => {
    const { device } = await launchWithBook();
    await pressControl('New book');
    await fillField('Book name', 'Choir');

    await tapTwice('Create');

    expect(await listBooks(device.database)).toMatchObject([{ name: 'Work' }, { name: 'Choir' }]);
  });

  test('on Merge merges a package once', async () => {
    const { device } = await launchWithBook();
    await performAndFlush(() => seedPackage(device, [{ firstName: 'Bo' }]));
    await openTab('More');
    await pressControl(/^Received/);
    await pressControl(/^Choir/);
    await pressControl('Merge into a book');

    await tapTwice('Merge');

    await screen.findByText(/^Merged/);
    expect((await listSnapshots(device.database)).filter(({ reason }) => reason === 'beforeMerge')).toHaveLength(1);
  });

  test('on Undo reverses a change once', async () => {
    const { device, book } = await launchWithBook([{ firstName: 'Ann' }]);
    await openTab('Contacts');
    await pressControl(/^Ann/);
    await pressControl('Move to Trash');
    await pressControl('Delete');

    await tapTwice('Undo');

    expect(await listBooks(device.database)).toMatchObject([{ contactCount: 1, revision: book.revision + 2 }]);
  });

  test('on Skip skips one recipient', async () => {
    const device = await openTemplateStep();
    await pressControl('Preview');
    await pressControl('Start sending');

    await tapTwice('Skip');

    expect(await findBulkSend(device.database)).toMatchObject({ currentDelivery: { index: 1 } });
  });
});

describe('the second half of a double tap', () => {
  test('does not press the button of the next step', async () => {
    const device = await openTemplateStep();

    await tapTwiceSlowly('Preview', 'Start sending');

    expect(screen.getByRole('button', { name: 'Start sending' })).toBeOnTheScreen();
    expect(await findBulkSend(device.database)).toBeNull();
  });

  test('does not confirm the sheet that replaces a menu', async () => {
    const { device, book } = await launchWithBook([{ firstName: 'Ann' }]);
    await pressControl('Actions for Work');

    await tapTwiceSlowly('Delete');

    expect(screen.getByText('Delete “Work”?')).toBeOnTheScreen();
    expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
  });
});

test('pressing the return key twice in a prompt adds one book', async () => {
  const { device } = await launchWithBook();
  await pressControl('New book');
  await fillField('Book name', 'Choir');
  const field = screen.getByLabelText('Book name');

  jest.useFakeTimers();
  fireEvent(field, 'submitEditing');
  await advanceFrames(5);
  fireEvent(field, 'submitEditing');
  await advanceFrames(5);

  expect(await listBooks(device.database)).toMatchObject([{ name: 'Work' }, { name: 'Choir' }]);
});
