import { screen } from '@testing-library/react-native';
import { saveTemplate } from '../../src/features/messages/services/templateActions';
import { buildContacts, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { openTab, pressControl } from '../userActions';

test('acceptance check 10: "Hi {first}" previews as "Hi Ann", and 150 recipients get batches of 100 and 50', async () => {
  const device = await createPresetDevice();
  await seedBook(device, { contacts: [{ firstName: 'Ann', phone: '+12025550000' }, ...buildContacts(149)] });
  await saveTemplate(device, { channel: 'sms', title: 'Hello', subject: '', body: 'Hi {first}' });
  const composeSpy = jest.spyOn(device.composers, 'composeSms');
  await renderApp(device);
  await openTab('Messages');

  await pressControl('Send “Hello”');
  await pressControl(/^Everyone in this book/);
  await pressControl('Preview');
  expect(await screen.findByText('Hi Ann')).toBeOnTheScreen();

  await pressControl(/^In 2 batches \(100 \+ 50\)/, 'radio');
  await pressControl('Start sending');
  await pressControl('Use this text');
  await pressControl('Open SMS');
  await pressControl('Next');
  await pressControl('Finish');

  expect(await screen.findByText('All done')).toBeOnTheScreen();
  expect(composeSpy.mock.calls.map(([phones, body]) => [phones.length, body])).toEqual([
    [100, 'Hi'],
    [50, 'Hi'],
  ]);
  expect(new Set(composeSpy.mock.calls.flatMap(([phones]) => phones)).size).toBe(150);
});
