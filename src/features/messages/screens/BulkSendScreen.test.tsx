import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp, restartApp } from '../../../../test/renderApp';
import { fillField, openTab, pressControl } from '../../../../test/userActions';
import { findBulkSend } from '../../../database/bulkSends';

const ANN = { firstName: 'Ann', phone: '+12025550143', groups: ['Team'] };
const BO = { firstName: 'Bo', phone: '+12025550164', groups: ['Team'] };
const CLARA = { firstName: 'Clara', groups: ['Team'] };
const DEV = { firstName: 'Dev', phone: '+12025550131' };

async function openFlow(composerState: Partial<FakeDevice['composers']> = {}) {
  const device = await createPresetDevice();
  Object.assign(device.composers, composerState);
  await seedBook(device, { contacts: [ANN, BO, CLARA, DEV] });
  await renderApp(device);
  await openTab('Messages');
  await pressControl('Send a message');
  return device;
}

async function previewTeamMessage(channelName = 'SMS') {
  await pressControl(/^Team/);
  await pressControl(channelName, 'radio');
  await fillField('Message', 'Hi {first}!');
  await pressControl('Preview');
}

async function startTeamSend(modeName = /^One by one/) {
  await previewTeamMessage();
  await pressControl(modeName, 'radio');
  await pressControl('Start sending');
}

function listDialogDetails({ dialogs }: FakeDevice, title = 'SMS composer') {
  return dialogs.shownDialogs.filter((dialog) => dialog.title === title).map((dialog) => dialog.details);
}

test('sends each member of a group their own text', async () => {
  const device = await openFlow();
  await startTeamSend();

  await pressControl('Open SMS');
  await pressControl('Next');
  await pressControl('Finish');

  expect(
    await screen.findByLabelText(device.system.operatingSystem === 'ios' ? '2 Sent' : '2 Opened'),
  ).toBeOnTheScreen();
  expect(listDialogDetails(device)).toEqual([
    { phones: [ANN.phone], body: 'Hi Ann!' },
    { phones: [BO.phone], body: 'Hi Bo!' },
  ]);
});

test('takes recipients from a search result', async () => {
  await openFlow();
  await pressControl(/^Choose contacts/);

  await fillField('Search', 'dev');
  await pressControl('Select all');
  await pressControl('Next');
  await fillField('Message', 'Hi {first}!');
  await pressControl('Preview');

  expect(await screen.findByText('Hi Dev!')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Recipient')).toBeOnTheScreen();
});

test('choosing recipients from another book does not switch the book of the Contacts tab', async () => {
  const device = await createPresetDevice();
  await seedBook(device, { name: 'Work', contacts: [ANN] });
  await seedBook(device, { name: 'Choir', contacts: [BO, CLARA] });
  await renderApp(device);
  await pressControl(/^Work, /);
  await openTab('Messages');
  await pressControl('Send a message');

  await pressControl('Change book');
  await pressControl(/^Choir/, 'radio');
  await screen.findByRole('button', { name: 'Everyone in this book, 2 contacts' });
  await pressControl('Back');
  await openTab('Contacts');

  expect(await screen.findByRole('button', { name: 'Switch book, now Work' })).toBeOnTheScreen();
});

test('lists a skipped contact with the reason', async () => {
  await openFlow();

  await previewTeamMessage();

  expect(await screen.findByText('Clara')).toBeOnTheScreen();
  expect(screen.getByText('No number that can receive texts')).toBeOnTheScreen();
});

test('cannot start when everyone is skipped', async () => {
  await openFlow();

  await previewTeamMessage('E-mail');

  expect(await screen.findByRole('button', { name: 'Start sending' })).toBeDisabled();
});

test('disables an unavailable channel and says why', async () => {
  await openFlow({ isSmsAvailable: false });

  await pressControl(/^Team/);

  expect(await screen.findByRole('radio', { name: 'SMS' })).toBeDisabled();
  expect(screen.getByText(/this device can’t send text messages/)).toBeOnTheScreen();
});

test('asks how to send when no mode is chosen', async () => {
  await openFlow();
  await previewTeamMessage();

  await pressControl('Start sending');
  await pressControl(/^One by one/);

  expect(await screen.findByText('Message 1 of 2')).toBeOnTheScreen();
});

test('Back from the preview keeps the one-off text', async () => {
  await openFlow();
  await previewTeamMessage();

  await pressControl('Back');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi {first}!');
});

test('asks before leaving the flow with a one-off text', async () => {
  await openFlow();
  await pressControl(/^Team/);
  await fillField('Message', 'Draft');

  await pressControl('Back');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a batch gets the edited text, which survives a return to the preview', async () => {
  const device = await openFlow();
  await startTeamSend(/^In one batch/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi !');

  await fillField('Message', 'Hi all!');
  await pressControl('Back');
  await pressControl(/^In one batch/, 'radio');
  await pressControl('Start sending');
  await pressControl('Use this text');
  await pressControl('Open SMS');

  expect(listDialogDetails(device)).toEqual([{ phones: [ANN.phone, BO.phone], body: 'Hi all!' }]);
});

test('refuses a placeholder in the text of a batch', async () => {
  await openFlow();
  await startTeamSend(/^In one batch/);

  await fillField('Message', 'Hi {first}');
  await pressControl('Use this text');

  expect(await screen.findByText(/^A batch can’t fill in/)).toBeOnTheScreen();
});

test('Skip and Back move between people without opening a composer', async () => {
  const device = await openFlow();
  await startTeamSend();

  await pressControl('Skip');
  await screen.findByText('Hi Bo!');
  await pressControl('Back');

  expect(await screen.findByText('Hi Ann!')).toBeOnTheScreen();
  expect(listDialogDetails(device)).toEqual([]);
});

test('stays on a person whose composer was cancelled', async () => {
  await openFlow({ composeSms: async () => 'cancelled' });
  await startTeamSend();

  await pressControl('Open SMS');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Message 1 of 2')).toBeOnTheScreen();
});

test('resumes with the next person after the app was terminated behind a composer', async () => {
  const composeSms = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('sent');
  const device = await openFlow({ composeSms });
  await startTeamSend();
  await pressControl('Open SMS');

  await restartApp(device);
  await pressControl('Continue sending');
  await pressControl('Next');

  expect(composeSms.mock.calls.map(([, body]) => body)).toEqual(['Hi Ann!', 'Hi Bo!']);
});

test('asks before a new send replaces an unfinished one', async () => {
  await openFlow();
  await startTeamSend();
  await pressControl('Close');
  await pressControl(/^Finish later/);

  await pressControl('Send a message');
  await startTeamSend();

  expect(await screen.findByText('Replace your unfinished message?')).toBeOnTheScreen();
});

test('stopping a send leaves nothing to resume', async () => {
  const device = await openFlow();
  await startTeamSend();

  await pressControl('Close');
  await pressControl(/^Stop sending/);

  expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
  expect(await findBulkSend(device.database)).toBeNull();
});

test('for WeChat, Next shows the next person before the share sheet opens', async () => {
  const device = await openFlow();
  await previewTeamMessage('WeChat');
  await pressControl('Start sending');

  await pressControl('Share to WeChat');
  await pressControl('Next');

  expect(await screen.findByText('Hi Bo!')).toBeOnTheScreen();
  expect(listDialogDetails(device, 'Share sheet')).toEqual([{ text: 'Hi Ann!' }]);
});

test('says so when WeChat is not installed', async () => {
  const device = await openFlow();
  device.system.unhandledUrlSchemes.add('weixin');
  await previewTeamMessage('WeChat');
  await pressControl('Start sending');

  await pressControl('Open WeChat');

  expect(await screen.findByText(/^Couldn’t open WeChat/)).toBeOnTheScreen();
});

test('offers the starter templates to a user who has none', async () => {
  await openFlow();
  await pressControl(/^Team/);

  await pressControl('Add starter templates');

  expect(await screen.findByRole('radio', { name: /^New Year/ })).toBeOnTheScreen();
});
