import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

async function openPrint(page: Page, bookName: string) {
  await pressControl(page, `Actions for ${bookName}`);
  await pressControl(page, 'Print');
}

function getPreview(page: Page) {
  return page.getByTitle('Print preview');
}

async function waitForPreview(page: Page, selector: string) {
  await expect(getPreview(page).contentFrame().locator(selector).first()).toBeVisible();
}

test('layouts and options', async ({ page }) => {
  await openApp(page);
  await openPrint(page, 'Work');
  await waitForPreview(page, 'table');
  await captureScreen(page, 'print-list');
  await pressControl(page, 'Cards', 'radio');
  await pressControl(page, 'Photo', 'checkbox');
  await waitForPreview(page, 'article img');
  await captureScreen(page, 'print-cards');
  await pressControl(page, /^Paper size/);
  await captureScreen(page, 'print-paper');
  await pressControl(page, /^Letter/, 'radio');
  await pressControl(page, 'Change what to print');
  await captureScreen(page, 'print-choose-book');
  await pressControl(page, /^Alumni 2009/);
  await captureScreen(page, 'print-choose-group');
  await pressControl(page, /^Committee/);
  await waitForPreview(page, 'h1:text("Committee")');
  await captureScreen(page, 'print-group');
});

test('failed print job', async ({ page }) => {
  await openApp(page, 'fail=print');
  await openPrint(page, 'Work');
  await waitForPreview(page, 'table');
  await pressControl(page, 'Print');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'print-failed');
});

test('empty book', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'New book');
  await fillField(page, 'Book name', 'Chess club');
  await pressControl(page, 'Create');
  await openPrint(page, 'Work');
  await pressControl(page, 'Change what to print');
  await pressControl(page, /^Chess club/);
  await expect(getControl(page, 'Nothing to print', 'heading')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'print-empty');
});

test('book in parts', async ({ page }) => {
  await openApp(page, 'contacts=5200');
  await openPrint(page, 'Directory');
  await waitForPreview(page, 'table');
  await captureScreen(page, 'print-parts');
  await pressControl(page, /^Part 1 of 2/);
  await captureScreen(page, 'print-choose-part');
});

test('pages of 600 contacts as PDF', async ({ page, context }) => {
  async function capturePdf(name: string) {
    const html = await getPreview(page).getAttribute('srcdoc');
    const documentPage = await context.newPage();
    await documentPage.setContent(html ?? '');
    await documentPage.pdf({ path: `build/screenshots/${name}.pdf`, format: 'A4' });
    await documentPage.close();
  }

  await openApp(page);
  await openPrint(page, 'Alumni 2009');
  await waitForPreview(page, 'table');
  await capturePdf('print-list');
  await pressControl(page, 'Cards', 'radio');
  await waitForPreview(page, 'article');
  await capturePdf('print-cards');
});

test.describe('dark, Chinese and 320 points wide', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('list layout', async ({ page }) => {
    await openApp(page, 'locale=zh-CN');
    await openTab(page, '更多');
    await pressControl(page, /^打印/);
    await expect(page.getByTitle('打印预览')).toBeVisible();
    await captureScreen(page, 'print-compact');
  });
});
