import { expect, test } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, pressControl } from '../support/app';

test('first launch', async ({ page }) => {
  await openApp(page, 'fresh');
  await expect(getControl(page, 'Welcome to Cardshelf', 'heading')).toBeVisible();
  await captureScreen(page, 'books-welcome');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Allow');
  await expect(getControl(page, /^Local, On this phone, 64 contacts/)).toBeVisible();
  await captureScreen(page, 'books-imported');
});

test('first import of a large phone', async ({ page }) => {
  await openApp(page, 'fresh&phoneContacts=8000');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Allow');
  await expect(getControl(page, 'Bringing in your contacts', 'heading')).toBeVisible();
  await page.screenshot({ path: 'build/screenshots/books-importing.png' });
  await expect(getControl(page, /^Local, On this phone, 8,000 contacts/)).toBeVisible();
});

test('failed first import', async ({ page }) => {
  await openApp(page, 'fresh&fail=contactRead');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Allow');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'books-import-failed');
});

for (const [name, query, controlName] of [
  ['denied', 'fresh&deny=contacts', 'Allow access in Settings'],
  ['denied-banner', 'deny=contacts', 'Open Settings'],
  ['limited-banner', 'limit=contacts', 'Open Settings'],
  ['sync-failed-banner', 'fail=contactRead', 'Retry'],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page, query);
    await expect(getControl(page, controlName)).toBeVisible();
    await captureScreen(page, `books-${name}`);
  });
}

test('book menu', async ({ page }) => {
  await openApp(page);
  await expect(getControl(page, /^Local, On this phone, 64 contacts/)).toBeVisible();
  await captureScreen(page, 'books-list');
  await pressControl(page, 'Actions for Work');
  await captureScreen(page, 'books-menu');
  await pressControl(page, 'Delete');
  await fillField(page, 'Number of contacts', '112');
  await captureScreen(page, 'books-delete');
  await pressControl(page, 'Delete');
  await expect(getControl(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'books-deleted');
});

test.describe('on a small phone, in Chinese and dark', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  test('welcome', async ({ page }) => {
    await openApp(page, 'fresh&locale=zh-CN');
    await expect(getControl(page, '继续')).toBeVisible();
    await captureScreen(page, 'books-welcome-small');
  });
});
