import { buildContact, type ContactValues } from '../../../test/factories';
import { planRecipients } from './planRecipients';
import type { Channel } from './template';

function createPlan(channel: Channel, contacts: ContactValues[]) {
  const records = contacts.map((values, index) => ({
    ...buildContact(values),
    id: String(index),
    isReminderEnabled: false,
  }));
  return planRecipients(records, channel);
}

test('prefers a mobile number', async () => {
  const phones = [
    { label: 'home', value: '2025550100' },
    { label: 'mobile', value: '2025550143' },
  ];

  expect((await createPlan('sms', [{ phones }])).recipients).toMatchObject([{ address: '2025550143' }]);
});

test.each([
  { label: 'faxWork', value: '2025550100' },
  { label: 'work', value: '2025550100,204' },
  { label: 'mobile', value: '2025550100;2025550101' },
  { label: 'mobile', value: '*100#' },
  { label: 'mobile', value: '1-800-FLOWERS' },
])('skips a contact whose only number is $label $value', async (phone) => {
  expect(await createPlan('sms', [{ phones: [phone] }])).toMatchObject({
    recipients: [],
    skippedRecipients: [{ reason: 'noAddress' }],
  });
});

test.each([
  ['+12025550143', '+12025550143'],
  ['+12025550143', '2025550143'],
  ['02079460018', '+442079460018'],
])('uses %s and %s once', async (firstPhone, secondPhone) => {
  const plan = await createPlan('sms', [
    { firstName: 'Ann', phone: firstPhone },
    { firstName: 'Bo', phone: secondPhone },
  ]);

  expect(plan.skippedRecipients).toMatchObject([
    { recipient: { displayName: 'Bo' }, reason: 'repeatedAddress', firstRecipient: { displayName: 'Ann' } },
  ]);
});

test('keeps two numbers that differ only in their leading digits', async () => {
  const plan = await createPlan('sms', [{ phone: '13800138001' }, { phone: '15800138001' }]);

  expect(plan.recipients).toHaveLength(2);
});

test('uses an e-mail address once, whatever its letter case', async () => {
  const plan = await createPlan('email', [{ email: 'Ann@example.com' }, { email: 'ann@example.com' }]);

  expect(plan.recipients).toMatchObject([{ address: 'Ann@example.com' }]);
});

test('skips an e-mail value that holds two addresses', async () => {
  const plan = await createPlan('email', [{ email: 'ann@example.com,bo@example.com' }]);

  expect(plan.skippedRecipients).toMatchObject([{ reason: 'noAddress' }]);
});

test('includes every contact without a WeChat ID', async () => {
  const plan = await createPlan('wechat', [{ firstName: 'Ann' }, { firstName: 'Bo' }]);

  expect(plan.recipients).toHaveLength(2);
});
