import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

async function openReceived(page: Page) {
  await openTab(page, 'More');
  await pressControl(page, /^Received/);
}

async function openQrCode(page: Page) {
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await pressControl(page, 'QR code');
}

test('received', async ({ page }) => {
  await openApp(page);
  await openReceived(page);
  await captureScreen(page, 'received-list');
  await pressControl(page, /^Harbor Choir/);
  await expect(getControl(page, /^Adaeze/)).toBeVisible();
  await captureScreen(page, 'received-package');
  await pressControl(page, /^Make local book/);
  await captureScreen(page, 'received-make-local');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Delete package');
  await captureScreen(page, 'received-delete');
  await pressControl(page, 'Delete');
  await expect(getControl(page, 'Nothing received yet', 'heading')).toBeVisible();
  await captureScreen(page, 'received-empty');
});

test('a received package without access to contacts', async ({ page }) => {
  await openApp(page, 'deny=contacts');
  await openReceived(page);
  await pressControl(page, /^Harbor Choir/);
  await expect(getControl(page, /^Make local book/)).toBeDisabled();
  await captureScreen(page, 'received-no-access');
});

test('merge', async ({ page }) => {
  await openApp(page);
  await openReceived(page);
  await pressControl(page, /^Harbor Choir/);
  await pressControl(page, 'Merge into a book');
  await expect(getControl(page, 'Merge')).toBeVisible();
  await captureScreen(page, 'merge-review');
  await pressControl(page, 'Keep both for 张伟');
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'merge-keep-both');
  await pressControl(page, 'Merge');
  await expect(page.getByText('Merged into “Local”')).toBeVisible();
  await captureScreen(page, 'merge-done');
  await openTab(page, 'More');
  await pressControl(page, /^Harbor Choir/);
  await pressControl(page, 'Merge into a book');
  await expect(getControl(page, 'Nothing to merge', 'heading')).toBeVisible();
  await captureScreen(page, 'merge-no-changes');
  await pressControl(page, 'Back');
  await pressControl(page, /^Adaeze/);
  await captureScreen(page, 'received-contact');
});

test('backups', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Backups');
  await captureScreen(page, 'backups-list');
  await pressControl(page, /^Year-end/);
  await captureScreen(page, 'backups-actions');
  await pressControl(page, /^Restore/);
  await captureScreen(page, 'backups-restore');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Before deleting/);
  await pressControl(page, 'Delete');
  await captureScreen(page, 'backups-delete');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'New snapshot');
  await pressControl(page, /^Work/);
  await captureScreen(page, 'backups-create');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Export');
  await pressControl(page, /^Work/);
  await captureScreen(page, 'export-sheet');
});

test('without snapshots or books', async ({ page }) => {
  await openApp(page, 'fresh&deny=contacts');
  await pressControl(page, 'Create an empty book');
  await fillField(page, 'Book name', 'Work');
  await pressControl(page, 'Create');
  await pressControl(page, 'Backups');
  await captureScreen(page, 'backups-empty');
  await pressControl(page, 'Back');
  await pressControl(page, 'Actions for Work');
  await pressControl(page, 'Delete');
  await expect(page.getByText('Delete “Work”?')).toBeVisible();
  await pressControl(page, 'Delete');
  await pressControl(page, 'Backups');
  await pressControl(page, /^Before deleting/);
  await pressControl(page, /^Merge into a book/);
  await expect(getControl(page, 'No book to merge into', 'heading')).toBeVisible();
  await captureScreen(page, 'merge-no-books');
});

test('QR code', async ({ page }) => {
  await openApp(page);
  await openQrCode(page);
  await captureScreen(page, 'export-qr-code');
});

test('QR code of a card that is too long', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await pressControl(page, 'Edit');
  await fillField(page, 'E-mail', `${'a'.repeat(700)}@example.com`);
  await pressControl(page, 'Save');
  await pressControl(page, 'QR code');
  await expect(page.getByText(/too many details/)).toBeVisible();
  await captureScreen(page, 'export-qr-too-long');
});

test.describe('dark, 320 points wide', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 690 } });

  test('main screens', async ({ page }) => {
    await openApp(page);
    await pressControl(page, 'Backups');
    await captureScreen(page, 'backups-list-narrow-dark');
    await openReceived(page);
    await pressControl(page, /^Harbor Choir/);
    await captureScreen(page, 'received-package-narrow-dark');
    await pressControl(page, 'Merge into a book');
    await expect(getControl(page, 'Merge')).toBeVisible();
    await captureScreen(page, 'merge-review-narrow-dark');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Back');
    await openQrCode(page);
    await captureScreen(page, 'export-qr-code-narrow-dark');
  });
});

test('main screens in Chinese', async ({ page }) => {
  await openApp(page, 'locale=zh-CN');
  await pressControl(page, '备份');
  await captureScreen(page, 'backups-list-chinese');
  await openTab(page, '更多');
  await pressControl(page, /^已接收/);
  await pressControl(page, /^Harbor Choir/);
  await captureScreen(page, 'received-package-chinese');
  await pressControl(page, '合并到通讯录');
  await expect(getControl(page, '合并')).toBeVisible();
  await captureScreen(page, 'merge-review-chinese');
});
