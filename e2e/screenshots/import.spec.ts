import { expect, test, type Page } from '@playwright/test';
import { buildWorkbook } from '../../test/buildWorkbook';
import { captureScreen, getControl, openApp, pressControl } from '../support/app';

const ROSTER = `Riverside Choir, spring term

Name,Mobile,E-mail,Birthday,Voice,Member no.
Ann Lee,+1 202 555 0143,ann@example.com,03/04/1990,Alto,101
Émile Moreau,+33 6 12 34 56 78,emile.example.com,11/02/1984,Tenor,102
张伟,1.38E+10,zhang@example.com,spring,Bass,103
Priya Nair,ask Ann,priya@example.com,,Soprano,104
`;
const CARDS = ['Ann Lee', 'Bo Chen', 'Zoë Müller', 'Dev Rao']
  .map((name, index) => `BEGIN:VCARD\nFN:${name}\nTEL:+1202555014${index}\nCATEGORIES:Friends\nEND:VCARD\n`)
  .join('');
/** 姓名,手机 and two rows, in GBK. */
const GBK_ROSTER = '\xd0\xd5\xc3\xfb,\xca\xd6\xbb\xfa\n\xd5\xc5\xce\xb0,13800138000\n\xb3\xc2\xbe\xb2,13900139000';

async function chooseFile(page: Page, name: string, buffer: Buffer, buttonName = 'Import file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, buttonName)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function captureStep(page: Page, heading: string | RegExp, name: string) {
  await expect(getControl(page, heading, 'heading').last()).toBeVisible();
  await captureScreen(page, `import-${name}`);
}

test('spreadsheet', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, 'Riverside Choir.csv', Buffer.from(ROSTER));
  await captureStep(page, 'Check the columns', 'columns');
  await pressControl(page, /^Voice/);
  await captureStep(page, 'Import “Voice” as', 'column-field');
  await pressControl(page, 'Groups', 'radio');
  await pressControl(page, 'Continue');
  await captureStep(page, /^What date/, 'date-order');
  await pressControl(page, /Day first/, 'radio');
  await pressControl(page, 'Continue');
  await captureStep(page, 'Where they go', 'review-warnings');
  await pressControl(page, 'View all');
  await captureStep(page, '4 warnings', 'warnings');
  await pressControl(page, 'Done');
  await pressControl(page, 'Import 4 contacts');
  await expect(getControl(page, /^Priya Nair/)).toBeVisible();
  await captureScreen(page, 'import-done');
});

test('refusals, then a vCard', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, 'Notes.txt', Buffer.from('Hello'));
  await captureStep(page, /valid address book backup/, 'invalid');
  await chooseFile(page, 'Export.csv', Buffer.from('Name,Phone\n'), 'Choose another file');
  await captureStep(page, 'No contacts in this file', 'empty');
  await chooseFile(page, 'Everyone.vcf', Buffer.from(CARDS.repeat(25_001)), 'Choose another file');
  await expect(page.getByText(/100,000/)).toBeVisible();
  await captureScreen(page, 'import-over-limit');
  await chooseFile(page, 'Old phone.vcf', Buffer.from(CARDS), 'Choose another file');
  await captureStep(page, 'Where they go', 'review');
  await pressControl(page, /^Merge into a book/, 'radio');
  await captureScreen(page, 'import-review-merge');
});

test('encoding and sheets', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, 'Class list.csv', Buffer.from(GBK_ROSTER, 'latin1'));
  await pressControl(page, /^Simplified Chinese/, 'radio');
  await captureScreen(page, 'import-encoding');
  await pressControl(page, 'Back');
  const header = ['Name', 'Mobile'];
  const workbook = buildWorkbook({
    Altos: [header, ['Ann Lee', 2025550143]],
    Tenors: [header, ['Bo Chen', 2025550144]],
    Budget: [['Hall rent'], [200]],
  });
  await chooseFile(page, 'Choir.xlsx', Buffer.from(workbook));
  await captureStep(page, 'Check the columns', 'sheets');
});

test.describe('dark, Chinese, 320 points', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('spreadsheet', async ({ page }) => {
    await openApp(page, 'locale=zh-CN');
    await chooseFile(page, '合唱团名单.csv', Buffer.from(ROSTER), '导入文件');
    await captureStep(page, '核对各列', 'columns-compact');
    await pressControl(page, '继续');
    await pressControl(page, /日在前/, 'radio');
    await pressControl(page, '继续');
    await captureStep(page, '导入到哪里', 'review-compact');
  });
});
