import fc from 'fast-check';
import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildContact, buildContacts, type ContactValues } from '../../../../test/factories';
import { findBulkSend } from '../../../database/bulkSends';
import type { BulkMessage } from '../../../domain/messages/bulkSend';
import { planRecipients } from '../../../domain/messages/planRecipients';
import { finishBulkSend, moveToDelivery, sendDelivery, startBulkSend } from './bulkSendActions';

const ANN = { firstName: 'Ann', phone: '+12025550143', email: 'ann@example.com' };
const BO = { firstName: 'Bo', phone: '+12025550164', email: 'bo@example.com' };

async function startSend(device: FakeDevice, contacts: ContactValues[], values: Partial<BulkMessage> = {}) {
  const message: BulkMessage = { channel: 'sms', mode: 'individual', subject: '', body: 'Hi {first}', ...values };
  const records = contacts.map((contact, index) => ({
    ...buildContact(contact),
    id: String(index),
    isReminderEnabled: false,
  }));
  const { recipients } = await planRecipients(records, message.channel);
  await startBulkSend(device, message, recipients);
}

async function getStoredSend(device: FakeDevice) {
  const send = await findBulkSend(device.database);
  if (!send) throw new Error('No send is stored');
  return send;
}

async function sendCurrentDelivery(device: FakeDevice) {
  const send = await getStoredSend(device);
  return sendDelivery(device, send, send.currentDelivery);
}

/** Returns what each composer received. */
async function sendAllDeliveries(device: FakeDevice) {
  const { deliveryCount } = await getStoredSend(device);
  for (let index = 0; index < deliveryCount; index += 1) {
    await moveToDelivery(device, index);
    await sendCurrentDelivery(device);
  }
  return device.dialogs.shownDialogs.splice(0).map((dialog) => dialog.details);
}

test('each number gets the name of its own contact, whichever contacts are skipped', async () => {
  const device = await createFakeDevice();
  const phoneArbitrary = fc.constantFrom(undefined, '5550101', '5550102', '5550103', '5550104', '5550105');
  const contactsArbitrary = fc.array(fc.record({ firstName: fc.string(), phone: phoneArbitrary }));

  await fc.assert(
    fc.asyncProperty(contactsArbitrary, async (otherContacts) => {
      const contacts = [...otherContacts, ANN];
      await startSend(device, contacts);

      for (const { phones, body } of await sendAllDeliveries(device)) {
        const owner = contacts.find((contact) => contact.phone === String(phones));
        expect(body).toBe(`Hi ${owner?.firstName}`);
      }
    }),
  );
});

test('addresses an individual e-mail directly, with its own subject', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN], { channel: 'email', subject: 'For {first}' });

  expect(await sendAllDeliveries(device)).toEqual([
    { recipients: [ANN.email], subject: 'For Ann', body: 'Hi Ann', attachments: [] },
  ]);
});

test('puts the addresses of an e-mail batch only in BCC', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN, BO], { channel: 'email', mode: 'batch', body: 'Hello' });

  expect(await sendAllDeliveries(device)).toEqual([
    { bccRecipients: [ANN.email, BO.email], subject: '', body: 'Hello', attachments: [] },
  ]);
});

test('splits 2,150 recipients into 21 batches of 100 and one of 50', async () => {
  const device = await createFakeDevice();
  await startSend(device, buildContacts(2150), { mode: 'batch', body: 'Hello' });

  const batchSizes = (await sendAllDeliveries(device)).map(({ phones }) => phones.length);

  expect(batchSizes).toEqual([...Array(21).fill(100), 50]);
});

test('does not count a cancelled composer as sent', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN, BO]);
  device.dialogs.queueChoice('Cancel');

  await sendAllDeliveries(device);

  expect(await finishBulkSend(device)).toEqual({ sentCount: 1, openedCount: 0, skippedCount: 1 });
});

test('counts a composer on Android as opened, not as sent', async () => {
  const device = await createFakeDevice('android');
  await startSend(device, [ANN]);

  await sendCurrentDelivery(device);

  expect(await finishBulkSend(device)).toEqual({ sentCount: 0, openedCount: 1, skippedCount: 0 });
});

test('keeps a delivery sent when its second composer is cancelled', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN]);
  await sendCurrentDelivery(device);
  device.dialogs.queueChoice('Cancel');

  await sendCurrentDelivery(device);

  expect((await getStoredSend(device)).currentDelivery.status).toBe('sent');
});

test('leaves a delivery pending when its composer fails to open', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN]);
  device.composers.isSmsAvailable = false;

  expect(await sendCurrentDelivery(device)).toBe('failed');

  expect((await getStoredSend(device)).currentDelivery.status).toBe('pending');
});

test('has stored the delivery as opened by the time the composer shows', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN]);
  let storedStatus;
  device.dialogs.setPresenter(async () => {
    storedStatus = (await getStoredSend(device)).currentDelivery.status;
    return 'Send';
  });

  await sendCurrentDelivery(device);

  expect(storedStatus).toBe('opened');
});

test('keeps the unfinished send when storing its replacement fails', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN]);
  const unfinishedSend = await getStoredSend(device);
  await device.database.runTransaction((transaction) =>
    transaction.executeScript(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON bulk_send_deliveries BEGIN SELECT RAISE(FAIL, 'Injected'); END",
    ),
  );

  await expect(startSend(device, [BO], { body: 'Other' })).rejects.toThrow('Injected');

  expect(await getStoredSend(device)).toEqual(unfinishedSend);
});

test('keeps no recipient data after a send is finished', async () => {
  const device = await createFakeDevice();
  await startSend(device, [ANN, BO]);

  await finishBulkSend(device);

  expect(await device.database.queryRows('SELECT * FROM bulk_send_deliveries')).toEqual([]);
});
