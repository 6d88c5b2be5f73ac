import { fireEvent, screen } from '@testing-library/react-native';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, openTab, performAndFlush, pressControl } from '../../../../test/userActions';
import { listTemplates } from '../../../database/templates';
import type { TemplateContent } from '../../../domain/messages/template';
import { saveTemplate } from '../services/templateActions';

const SMS_TEMPLATE: TemplateContent = { channel: 'sms', title: 'Hello', subject: '', body: 'Hi , welcome' };
const EMAIL_TEMPLATE: TemplateContent = { channel: 'email', title: 'Letter', subject: 'News for', body: 'Dear all' };

async function openMessages(templates: TemplateContent[] = []) {
  const device = await createPresetDevice();
  for (const template of templates) await saveTemplate(device, template);
  await renderApp(device);
  await openTab('Messages');
  return device;
}

async function emitFieldEvent(label: string, eventName: string, nativeEvent = {}) {
  const field = await screen.findByLabelText(label);
  await performAndFlush(() => fireEvent(field, eventName, { nativeEvent }));
}

test('an empty list offers starter templates', async () => {
  await openMessages();

  await pressControl('Add starter templates');

  expect(await screen.findByText('4 templates')).toBeOnTheScreen();
});

test('filters by channel', async () => {
  await openMessages([SMS_TEMPLATE, EMAIL_TEMPLATE]);
  await screen.findByText('Hello');

  await pressControl('E-mail', 'radio');

  expect(screen.getByText('Letter')).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});

test('creates a template for the filtered channel', async () => {
  const device = await openMessages();
  await pressControl('E-mail', 'radio');
  await pressControl('New template');

  await fillField('Title', 'Letter');
  await fillField('Subject', 'News for');
  await fillField('Message', 'Dear all');
  await pressControl('Save');

  await screen.findByText('Template saved');
  expect(await listTemplates(device.database)).toMatchObject([EMAIL_TEMPLATE]);
});

test('shows an error at each empty field', async () => {
  await openMessages();
  await pressControl('New template');

  await pressControl('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a message.')).toBeOnTheScreen();
});

test('saving an edit replaces the template', async () => {
  const device = await openMessages([SMS_TEMPLATE]);
  await pressControl(/^Hello/);

  await fillField('Message', 'Good morning');
  await pressControl('Save');

  await screen.findByText('Template saved');
  expect(await listTemplates(device.database)).toMatchObject([{ title: 'Hello', body: 'Good morning' }]);
});

test('inserts consecutive placeholders at the cursor and previews them', async () => {
  await openMessages([SMS_TEMPLATE]);
  await pressControl(/^Hello/);
  await emitFieldEvent('Message', 'focus');
  await emitFieldEvent('Message', 'selectionChange', { selection: { start: 3, end: 3 } });

  await pressControl('+ First name');
  await pressControl('+ Last name');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {first}{last}, welcome');
  expect(screen.getByText('Hi AlexMorgan, welcome')).toBeOnTheScreen();
});

test('inserts a placeholder into the subject when that has the focus', async () => {
  await openMessages([EMAIL_TEMPLATE]);
  await pressControl(/^Letter/);
  await emitFieldEvent('Subject', 'focus');

  await pressControl('+ Company');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('News for{company}');
});

test('asks before discarding typed text', async () => {
  await openMessages();
  await pressControl('New template');
  await fillField('Message', 'Draft');

  await pressControl('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('duplicates a template', async () => {
  await openMessages([SMS_TEMPLATE]);

  await pressControl('Actions for Hello');
  await pressControl('Duplicate');

  expect(await screen.findByText('Hello copy')).toBeOnTheScreen();
});

test('Undo restores a deleted template', async () => {
  await openMessages([SMS_TEMPLATE]);
  await pressControl('Actions for Hello');
  await pressControl('Delete');
  await screen.findByText('Delete “Hello”?');
  await pressControl('Delete');
  await screen.findByText('No templates yet');

  await pressControl('Undo');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});
