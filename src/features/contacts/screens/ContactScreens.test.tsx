import { screen } from '@testing-library/react-native';
import { buildCompleteContact } from '../../../../test/completeContact';
import { listStoredContacts, seedBook, type ContactValues } from '../../../../test/factories';
import { createPresetDevice, renderApp, setWindowWidth } from '../../../../test/renderApp';
import { fillField, openTab, performAndFlush, pressControl } from '../../../../test/userActions';
import { saveContacts } from '../../../services/contacts';
import { getPhotoPath } from '../../../services/filePaths';

async function openContact(values: ContactValues = {}) {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: [{ ...values, firstName: 'Ann' }] });
  await renderApp(device);
  await openTab('Contacts');
  await pressControl(/^Ann/);
  return { device, book };
}

async function openEditor(values?: ContactValues) {
  const { device, book } = await openContact(values);
  await pressControl('Edit');
  async function saveAndRead() {
    await pressControl('Save');
    await screen.findByText('Contact saved');
    return (await listStoredContacts(device, book.id))[0];
  }
  return { device, book, saveAndRead };
}

describe('detail', () => {
  test('asks which number to call when there are several', async () => {
    const { device } = await openContact({ phones: buildCompleteContact().phones });

    await pressControl('Call');
    await pressControl('+1 202 555 0143, Mobile');

    expect(device.dialogs.shownDialogs).toMatchObject([{ details: { url: 'tel:+12025550143' } }]);
  });

  test('sends an SMS to the only number that is not a fax', async () => {
    const phones = [
      { label: 'faxWork', value: '+12025550199' },
      { label: 'mobile', value: '+12025550143' },
    ];
    const { device } = await openContact({ phones });

    await pressControl('SMS');

    expect(device.dialogs.shownDialogs).toMatchObject([{ details: { url: 'sms:+12025550143' } }]);
  });

  test('disables Call for an imported phone value that is not a number', async () => {
    await openContact({ phone: 'ask reception' });

    expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();
  });

  test('says so when no app can send e-mail', async () => {
    const { device } = await openContact({ email: 'ann@example.com' });
    device.system.unhandledUrlSchemes.add('mailto');

    await pressControl('E-mail');

    expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
  });

  test('Undo brings back a deleted contact', async () => {
    await openContact();
    await pressControl('Move to Trash');
    await pressControl('Delete');
    await screen.findByText('No contacts yet');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Ann' })).toBeOnTheScreen();
  });

  test('shows the list beside the detail on a tablet', async () => {
    setWindowWidth(1024);

    await openContact();

    expect(await screen.findByRole('heading', { name: 'Ann' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ann' })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('keeps every other field when one is edited', async () => {
    const { saveAndRead } = await openEditor(buildCompleteContact());

    await fillField('Last name', 'Lee');

    expect(await saveAndRead()).toMatchObject({ ...buildCompleteContact(), firstName: 'Ann', lastName: 'Lee' });
  });

  test('keeps a change that was stored while the editor was open', async () => {
    const { device, book, saveAndRead } = await openEditor();
    await fillField('Last name', 'Lee');

    await performAndFlush(() => saveContacts(device, book.id, [{ ...book.contacts[0], company: 'Northlight' }]));

    expect(await saveAndRead()).toMatchObject({ lastName: 'Lee', company: 'Northlight' });
  });

  test('accepts an unchanged imported value that it would refuse as input', async () => {
    const { saveAndRead } = await openEditor({ phone: '1-800-FLOWERS' });

    await fillField('Last name', 'Lee');

    expect(await saveAndRead()).toMatchObject({ phones: [{ value: '1-800-FLOWERS' }] });
  });

  test('turns the reminder on for a typed birthday without a year', async () => {
    const { saveAndRead } = await openEditor();

    await pressControl('Month');
    await pressControl('February', 'radio');
    await fillField('Day', '29');

    expect(await saveAndRead()).toMatchObject({ birthday: '--02-29', isReminderEnabled: true });
  });

  test('refuses a birthday without a month', async () => {
    await openEditor();

    await fillField('Day', '3');
    await pressControl('Save');

    expect(await screen.findByText(/^Choose a month and a day that exist/)).toBeOnTheScreen();
  });

  test('refuses a malformed e-mail address', async () => {
    await openEditor();

    await pressControl('Add e-mail');
    await fillField('E-mail', 'ann@example');
    await pressControl('Save');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  test('adds an address through "Add field"', async () => {
    const { saveAndRead } = await openEditor();

    await pressControl('Add field');
    await pressControl('Address');
    await fillField('City', 'Lyon');

    expect(await saveAndRead()).toMatchObject({ addresses: [{ label: 'home', city: 'Lyon' }] });
  });

  test('adds the contact to a new group', async () => {
    const { saveAndRead } = await openEditor();

    await pressControl('New group');
    await fillField('Group name', 'Choir');
    await pressControl('Add');

    expect(await saveAndRead()).toMatchObject({ groups: ['Choir'] });
  });

  test('stores a picked photo at 1,024 px', async () => {
    const { device, saveAndRead } = await openEditor();

    await pressControl('Add photo');
    await pressControl('Choose from library');
    const { photoHash } = await saveAndRead();

    expect(await device.files.getByteCount(getPhotoPath(photoHash))).toBe(1024);
  });

  test('explains a denied camera', async () => {
    const { device } = await openEditor();
    device.images.isCameraDenied = true;

    await pressControl('Add photo');
    await pressControl('Take a photo');

    expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])('%s asks before discarding changes', async (buttonName) => {
    await openEditor();
    await fillField('Last name', 'Lee');

    await pressControl(buttonName);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the Back button closes the discard sheet and keeps the typed text', async () => {
    const { device } = await openEditor();
    await fillField('Last name', 'Lee');
    await pressControl('Cancel');

    await performAndFlush(device.system.pressBackButton);

    expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Lee');
  });

  test('Discard leaves without saving', async () => {
    await openEditor();
    await fillField('Last name', 'Lee');
    await pressControl('Cancel');

    await pressControl('Discard');

    expect(await screen.findByRole('heading', { name: 'Ann' })).toBeOnTheScreen();
  });
});

test('the editor stays open when a sync deletes its contact, and Save brings the contact back', async () => {
  const device = await createPresetDevice();
  device.deviceContacts.access = 'full';
  device.deviceContacts.addCard({ firstName: 'Ann' });
  await renderApp(device);
  await pressControl(/^Local/);
  await pressControl(/^Ann/);
  await pressControl('Edit');
  await fillField('Last name', 'Lee');
  device.deviceContacts.cards.clear();
  await performAndFlush(device.system.enterForeground);
  await screen.findByText('This contact is gone', { includeHiddenElements: true });

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Ann Lee' })).toBeOnTheScreen();
});
