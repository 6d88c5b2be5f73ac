import { createFakeDevice } from '../../../../dev/fakes/nodeDevice';
import { listTemplates } from '../../../database/templates';
import { addStarterTemplates, duplicateTemplate, saveTemplate } from './templateActions';

const CONTENT = { channel: 'sms', title: 'Hello', subject: '', body: 'Hi {first}' } as const;

test('stores a body of 5,000 characters, counted in code points', async () => {
  const device = await createFakeDevice();
  const body = '🎂'.repeat(5000);

  await saveTemplate(device, { ...CONTENT, body });

  expect(await listTemplates(device.database)).toMatchObject([{ body }]);
});

test.each([
  ['a body of 5,001 characters', { body: 'x'.repeat(5001) }],
  ['a blank body', { body: ' \n' }],
  ['a blank title', { title: '\0 ' }],
])('refuses %s', async (_description, values) => {
  const device = await createFakeDevice();

  await expect(saveTemplate(device, { ...CONTENT, ...values })).rejects.toHaveProperty('issues');

  expect(await listTemplates(device.database)).toEqual([]);
});

test.each([
  ['email', 'News'],
  ['sms', ''],
] as const)('a template for %s keeps the subject "%s"', async (channel, expectedSubject) => {
  const device = await createFakeDevice();

  await saveTemplate(device, { ...CONTENT, channel, subject: 'News' });

  expect(await listTemplates(device.database)).toMatchObject([{ subject: expectedSubject }]);
});

test('duplicates a template whose title has the maximum length', async () => {
  const device = await createFakeDevice();
  await saveTemplate(device, { ...CONTENT, title: 'x'.repeat(60) });
  const [template] = await listTemplates(device.database);

  await duplicateTemplate(device, template);

  expect(await listTemplates(device.database)).toHaveLength(2);
});

test('adds the starter templates only once', async () => {
  const device = await createFakeDevice();
  await addStarterTemplates(device);

  await addStarterTemplates(device);

  expect(await listTemplates(device.database)).toHaveLength(4);
});
