import { expect, test } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';
import { completeFirstLaunch } from '../support/userFlows';

test('More, Settings and About', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'More');
  await expect(getControl(page, /^Duplicates, \d/)).toBeVisible();
  await captureScreen(page, 'settings-more');
  await pressControl(page, /^Settings/);
  await captureScreen(page, 'settings-top');
  await pressControl(page, 'Same name', 'switch');
  await expect(getControl(page, 'Same name', 'switch')).not.toBeChecked();
  await pressControl(page, 'Same e-mail', 'switch');
  await getControl(page, /^About Cardshelf/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
  await pressControl(page, /^About Cardshelf/);
  await captureScreen(page, 'settings-about');
});

test('the sheets of Settings', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Settings');
  await pressControl(page, /^Keep in Trash for/);
  await captureScreen(page, 'settings-retention');
  await pressControl(page, '7 days', 'radio');
  await captureScreen(page, 'settings-retention-confirm');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Remind me/);
  await captureScreen(page, 'settings-reminder-days');
  await pressControl(page, 'On the day', 'radio');
  await pressControl(page, /^Device name/);
  await captureScreen(page, 'settings-device-name');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressControl(page, 'Dark', 'radio');
  await pressControl(page, /^Language/);
  await captureScreen(page, 'settings-language');
});

test('start-up error', async ({ page }) => {
  await openApp(page, 'fail=startup');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'startup-error');
});

test('without a book, then with an empty one', async ({ page }) => {
  await openApp(page, 'fresh&deny=contacts');
  await openTab(page, 'More');
  await captureScreen(page, 'settings-more-no-books');
  await openTab(page, 'Contacts');
  await captureScreen(page, 'contacts-no-books');
  await pressControl(page, 'Create an empty book');
  await fillField(page, 'Book name', 'Work');
  await pressControl(page, 'Create');
  await expect(getControl(page, 'No contacts yet', 'heading')).toBeVisible();
  await captureScreen(page, 'contacts-empty');
});

test('a new phone without contacts', async ({ page }) => {
  await completeFirstLaunch(page, 0);
  await captureScreen(page, 'books-new-phone');
});
