import { expect, test } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

test('contact list', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'contacts-home');
  await openTab(page, 'Contacts');
  await expect(getControl(page, /^Ann Lee/)).toBeVisible();
  await captureScreen(page, 'contacts-list');
  await fillField(page, 'Search', 'qqq');
  await expect(getControl(page, 'No matches', 'heading')).toBeVisible();
  await captureScreen(page, 'contacts-no-matches');
  await pressControl(page, /^Switch book/);
  await captureScreen(page, 'contacts-book-switcher');
});

test('contact detail', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await expect(getControl(page, 'Ann Lee', 'heading')).toBeVisible();
  await captureScreen(page, 'contacts-detail');
  await pressControl(page, 'Move to Trash');
  await captureScreen(page, 'contacts-delete');
});

test('contact editor', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, 'New contact');
  await fillField(page, 'Phone', '12');
  await pressControl(page, 'Save');
  await expect(page.getByText('A phone number needs 3 to 20 digits.')).toBeVisible();
  await captureScreen(page, 'editor-errors');
  await pressControl(page, 'Add field');
  await captureScreen(page, 'editor-add-field');
  await pressControl(page, 'Address');
  await fillField(page, 'Country', 'France');
  await captureScreen(page, 'editor-address');
  await pressControl(page, 'Cancel');
  await captureScreen(page, 'editor-discard');
});
