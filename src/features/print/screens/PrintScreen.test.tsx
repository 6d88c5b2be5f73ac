import { screen, waitFor } from '@testing-library/react-native';
import { seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { longPressControl, openTab, pressControl } from '../../../../test/userActions';

async function launchApp() {
  const device = await createPresetDevice();
  device.system.locale = { languageTag: 'en-US', regionCode: 'US' };
  await seedBook(device, {
    name: 'Work',
    contacts: [{ firstName: 'Ann', notes: 'Owes dues', groups: ['Choir'] }, { firstName: 'Bo' }],
  });
  await seedBook(device, { name: 'Archive' });
  await renderApp(device);
  return device;
}

async function openPrint() {
  const device = await launchApp();
  await openTab('More');
  await pressControl(/^Print/);
  await screen.findByLabelText('Print preview');
  return device;
}

/** Resolves with the previewed HTML once it contains `expectedText`. */
function waitForPreview(expectedText: string) {
  return waitFor(() => {
    const html: string = screen.getByLabelText('Print preview').props.children;
    expect(html).toContain(expectedText);
    return html;
  });
}

test('prints the HTML that it previews, on the paper of the region', async () => {
  const device = await openPrint();
  await pressControl('Cards', 'radio');
  const html = await waitForPreview('<article>');

  await pressControl('Print');

  expect(device.printer.printedDocuments).toMatchObject([{ html, page: { width: 612, height: 792 } }]);
});

test('prints on the chosen paper', async () => {
  const device = await openPrint();

  await pressControl('Paper size: Letter');
  await pressControl(/^A4/, 'radio');
  await pressControl('Print');

  expect(device.printer.printedDocuments).toMatchObject([{ page: { width: 595, height: 842 } }]);
});

test('leaves out notes until they are turned on', async () => {
  await openPrint();
  expect(await waitForPreview('Ann')).not.toContain('Owes dues');

  await pressControl('Notes', 'checkbox');

  await waitForPreview('Owes dues');
});

test('switches to a group', async () => {
  await openPrint();

  await pressControl('Change what to print');
  await pressControl(/^Work/);
  await pressControl(/^Choir/);

  const html = await waitForPreview('<h1>Choir</h1>');
  expect(html.match(/<h3>.*?<\/h3>/g)).toEqual(['<h3>Ann</h3>']);
});

test('previews only the selected contacts', async () => {
  await launchApp();
  await openTab('Contacts');
  await longPressControl('Bo');

  await pressControl('Print');

  const html = await waitForPreview('<h1>Work</h1>');
  expect(html.match(/<h3>.*?<\/h3>/g)).toEqual(['<h3>Bo</h3>']);
});

test('offers no printing for an empty book', async () => {
  await openPrint();

  await pressControl('Change what to print');
  await pressControl(/^Archive/);

  expect(await screen.findByText('Nothing to print')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
});

test('shows no error when the print dialog is cancelled', async () => {
  const device = await openPrint();
  device.dialogs.queueChoice('Cancel');

  await pressControl('Print');

  await screen.findByRole('button', { name: 'Print', disabled: false });
  expect(device.dialogs.shownDialogs.at(-1)?.title).toBe('Print dialog');
  expect(screen.queryByText(/That didn’t work/)).toBeNull();
});

test('shares the previewed HTML as a named PDF', async () => {
  const device = await openPrint();
  const html = await waitForPreview('Ann');

  await pressControl('Share PDF');

  expect(device.printer.renderedDocuments).toMatchObject([{ html }]);
  expect(device.documents.sharedFiles[0].name).toMatch(/^Work directory \d{4}-\d\d-\d\d\.pdf$/);
});

test('says that storage is full when the PDF cannot be saved', async () => {
  const device = await openPrint();
  device.files.setFreeByteCount(0);

  await pressControl('Share PDF');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
