import { render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { putInRange } from '../../dev/fakes/radios';
import { listPackages } from '../../src/database/transferPackages';
import { preparePackage } from '../../src/features/transfer/services/preparePackage';
import { recordSentPackage } from '../../src/features/transfer/services/sentHistory';
import { buildVcard, encodeUtf8 } from '../contactFiles';
import { seedBook } from '../factories';
import { createAppElement, createPresetDevice, renderApp } from '../renderApp';
import { readReceivedContent } from '../transfer/scenario';
import { openTab, performAndFlush, pressControl, toggleSwitch } from '../userActions';

const CODE_PATTERN = /^\d{3} \d{3}$/;

async function createSender() {
  const sender = await createPresetDevice();
  sender.system.deviceName = 'Ann’s phone';
  const contacts = [
    { firstName: 'Clara', lastName: 'Novak', phone: '+12025550143', photoBytes: Uint8Array.of(1, 2, 3) },
    { firstName: 'Dev', lastName: 'Patel' },
  ];
  return { sender, book: await seedBook(sender, { name: 'Work', contacts }) };
}

/** Renders two apps in range of each other. The receiver's is on Receive. */
async function renderTwoApps() {
  const { sender } = await createSender();
  const receiver = await createPresetDevice();
  receiver.system.deviceName = 'Bo’s phone';
  await seedBook(receiver, { name: 'Home' });
  putInRange(sender, receiver);
  render(
    <View>
      <View testID="sender">{createAppElement(sender)}</View>
      <View testID="receiver">{createAppElement(receiver)}</View>
    </View>,
  );
  const senderApp = within(screen.getByTestId('sender'));
  const receiverApp = within(screen.getByTestId('receiver'));
  await openTab('Transfer', receiverApp);
  await pressControl('Receive', 'radio', receiverApp);
  return { sender, receiver, senderApp, receiverApp };
}

async function choosePeer(senderApp: ReturnType<typeof within>) {
  await pressControl('Find nearby devices', 'button', senderApp);
  await pressControl(/^Device [A-Z0-9]{4}/, 'button', senderApp);
}

describe('with two phones', () => {
  test('acceptance check 6: one contact sent with "Include photos" off arrives without its photo', async () => {
    const { receiver, senderApp, receiverApp } = await renderTwoApps();
    await openTab('Contacts', senderApp);
    await pressControl(/^Clara Novak/, 'button', senderApp);
    await pressControl('Transfer', 'button', senderApp);
    expect(await senderApp.findByRole('switch', { name: /^Include photos/ })).not.toBeChecked();

    await choosePeer(senderApp);
    const code = (await senderApp.findByText(CODE_PATTERN)).props.children;
    expect(await receiverApp.findByText('Ann’s phone wants to send 1 contact')).toBeOnTheScreen();
    expect(receiverApp.getByText(code)).toBeOnTheScreen();
    await pressControl('Codes match', 'button', senderApp);
    await pressControl('Accept', 'button', receiverApp);

    expect(await senderApp.findByText('Transfer completed')).toBeOnTheScreen();
    expect(await receiverApp.findByText('Transfer completed')).toBeOnTheScreen();
    expect((await readReceivedContent(receiver)).contacts).toMatchObject([{ firstName: 'Clara', photoHash: null }]);
    expect(await receiver.files.listPaths('photos')).toEqual([]);
  });

  test('acceptance check 7: a rejected offer stores nothing, and the sender sees rejected', async () => {
    const { sender, receiver, senderApp, receiverApp } = await renderTwoApps();
    await openTab('Transfer', senderApp);
    await choosePeer(senderApp);

    await pressControl('Reject', 'button', receiverApp);

    expect(await senderApp.findByText('Transfer rejected')).toBeOnTheScreen();
    expect(await listPackages(sender.database, 'sent')).toMatchObject([{ state: 'rejected' }]);
    expect(await listPackages(receiver.database, 'received')).toEqual([]);
  });

  test('completes a retry after a lost connection', async () => {
    const { sender, receiver, senderApp, receiverApp } = await renderTwoApps();
    await openTab('Transfer', senderApp);
    await choosePeer(senderApp);
    await senderApp.findByText(CODE_PATTERN);
    await performAndFlush(sender.radio.connectionLoss.emit);

    await pressControl('Retry', 'button', senderApp);
    await pressControl('Codes match', 'button', senderApp);
    await pressControl('Accept', 'button', receiverApp);

    expect(await senderApp.findByText('Sent “Work” to Bo’s phone.')).toBeOnTheScreen();
    expect((await readReceivedContent(receiver)).contacts).toHaveLength(2);
  });

  test('sends only the contacts that are picked under "Single contacts"', async () => {
    const { receiver, senderApp, receiverApp } = await renderTwoApps();
    await openTab('Transfer', senderApp);
    await pressControl('Change what to send', 'button', senderApp);
    await pressControl(/^Single contacts/, 'button', senderApp);
    await pressControl(/^Dev Patel/, 'checkbox', senderApp);
    await pressControl('Done', 'button', senderApp);

    await choosePeer(senderApp);
    await pressControl('Codes match', 'button', senderApp);
    await pressControl('Accept', 'button', receiverApp);

    await senderApp.findByText('Sent 1 contact to Bo’s phone.');
    expect((await readReceivedContent(receiver)).contacts).toMatchObject([{ firstName: 'Dev' }]);
  });

  test('closes the stop confirmation when the transfer completes behind it', async () => {
    const { senderApp, receiverApp } = await renderTwoApps();
    await openTab('Transfer', senderApp);
    await choosePeer(senderApp);
    await pressControl('Accept', 'button', receiverApp);
    await pressControl('Close', 'button', receiverApp);
    await receiverApp.findByText('Stop the transfer?');

    await pressControl('Codes match', 'button', senderApp);

    expect(await receiverApp.findByText('Transfer completed')).toBeOnTheScreen();
    expect(receiverApp.queryByText('Stop the transfer?')).toBeNull();
  });
});

describe('with one phone', () => {
  async function renderTransferTab() {
    const { sender } = await createSender();
    await renderApp(sender);
    await openTab('Transfer');
    return sender;
  }

  test('asks for Bluetooth only when the user looks for devices', async () => {
    const { sender } = await createSender();
    const requestAccess = jest.spyOn(sender.bleCentral, 'requestAccess');
    await renderApp(sender);
    await openTab('Transfer');
    await screen.findByRole('button', { name: 'Find nearby devices' });
    expect(requestAccess).not.toHaveBeenCalled();

    await pressControl('Find nearby devices');

    expect(requestAccess).toHaveBeenCalledTimes(1);
  });

  test('prompts while Bluetooth is off, and scans once it is on', async () => {
    const { radio } = await renderTransferTab();
    radio.setPoweredOn(false);
    await pressControl('Find nearby devices');
    await screen.findByText('Bluetooth is off');

    await performAndFlush(() => radio.setPoweredOn(true));

    expect(await screen.findByText('Looking…')).toBeOnTheScreen();
  });

  test('becomes visible after the permission is granted in Settings', async () => {
    const { radio } = await renderTransferTab();
    radio.conditions.isPermissionDenied = true;
    await pressControl('Receive', 'radio');
    await pressControl('Open Settings');
    await screen.findByText('Allow Bluetooth');

    radio.conditions.isPermissionDenied = false;
    await pressControl('Open Settings');

    expect(await screen.findByText('Visible nearby as')).toBeOnTheScreen();
  });

  test('advertises and keeps the screen awake only while Receive is open', async () => {
    const { blePeripheral, system } = await renderTransferTab();
    const getActivity = () => [blePeripheral.isAdvertising(), system.isScreenKeptAwake()];
    await pressControl('Receive', 'radio');
    await waitFor(() => expect(getActivity()).toEqual([true, true]));

    await openTab('Books');

    await waitFor(() => expect(getActivity()).toEqual([false, false]));
  });

  test('"Send as a file instead" shares the book without the photos that are turned off', async () => {
    const { documents } = await renderTransferTab();
    await toggleSwitch(/^Include photos/);

    await pressControl('Send as a file instead');
    await pressControl(/^Message or share/);

    await waitFor(() => expect(documents.sharedFiles).toMatchObject([{ name: 'Work.abook' }]));
    const { contacts } = JSON.parse(new TextDecoder().decode(documents.sharedFiles[0].bytes));
    expect(contacts).toMatchObject([{ firstName: 'Clara' }, { firstName: 'Dev' }]);
    expect(contacts[0]).not.toHaveProperty('photo');
  });

  test('"Import a file instead" opens the import flow for the picked file', async () => {
    const { documents } = await renderTransferTab();
    documents.queuePickedFile({ name: 'Choir.vcf', bytes: encodeUtf8(buildVcard('FN:Kim Park')) });
    await pressControl('Receive', 'radio');

    await pressControl('Import a file instead');

    expect(await screen.findByRole('button', { name: 'Import 1 contact' })).toBeOnTheScreen();
  });

  test('offers no scan for an empty book', async () => {
    const device = await createPresetDevice();
    await seedBook(device);
    await renderApp(device);

    await openTab('Transfer');

    await screen.findByText(/^There are no contacts here to send/);
    expect(screen.queryByText('Nearby devices')).toBeNull();
  });

  test('shows a transfer that a restart interrupted as failed', async () => {
    const { sender, book } = await createSender();
    const request = { scope: { kind: 'book', bookId: book.id }, includePhotos: true, includeNotes: true } as const;
    const { offer } = await preparePackage(sender, request, 'Ann’s phone');
    await recordSentPackage(sender, offer, 'Bo’s phone', 'transferring');

    await renderApp(sender);
    await openTab('Transfer');

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });
});
