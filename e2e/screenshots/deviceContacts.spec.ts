import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

async function openSetAsLocal(page: Page, bookName: string) {
  await pressControl(page, `Actions for ${bookName}`);
  await pressControl(page, /^Set as local/);
  await expect(getControl(page, /^Replace/, 'radio')).toBeVisible();
}

async function makePendingChange(page: Page) {
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await pressControl(page, 'Edit');
  await fillField(page, 'Company', 'Southlight Studio');
  await fillField(page, 'Job title', '');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
  await expect(getControl(page, /^1 change not on the phone yet/)).toBeVisible();
}

async function openReceivedPackage(page: Page) {
  await openTab(page, 'More');
  await pressControl(page, /^Received/);
  await pressControl(page, /^Harbor Choir/);
}

async function writeKeepingPhoneContacts(page: Page) {
  await pressControl(page, /^Keep/, 'radio');
  await pressControl(page, 'Write to phone');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Write now');
}

test('set as local', async ({ page }) => {
  await openApp(page);
  await openSetAsLocal(page, 'Work');
  await captureScreen(page, 'deviceContacts-preview');
  await pressControl(page, /^Replace/, 'radio');
  await captureScreen(page, 'deviceContacts-preview-replace');
  await pressControl(page, 'Write to phone');
  await expect(getControl(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'deviceContacts-confirm');
  await pressControl(page, 'Continue');
  await fillField(page, 'Number of contacts', '64');
  await captureScreen(page, 'deviceContacts-confirm-removal');
  await pressControl(page, 'Delete');
  await expect(getControl(page, '“Work” is now the local book', 'heading')).toBeVisible();
  await captureScreen(page, 'deviceContacts-report');
  await page.reload();
  await expect(getControl(page, /^Work, On this phone, 112 contacts/)).toBeVisible();
});

test('a write with failures', async ({ page }) => {
  await openApp(page, 'fail=contactWrite');
  await openSetAsLocal(page, 'Work');
  await writeKeepingPhoneContacts(page);
  await expect(page.getByText('110 written, 2 failed')).toBeVisible();
  await captureScreen(page, 'deviceContacts-report-failures');
});

test('an interrupted write', async ({ page }) => {
  await openApp(page);
  await openSetAsLocal(page, 'Alumni 2009');
  await writeKeepingPhoneContacts(page);
  await expect(page.getByText(/^[2-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'deviceContacts-progress');
  await page.reload();
  await pressControl(page, /not on the phone yet, Resume$/);
  await expect(getControl(page, 'Write to phone')).toBeVisible();
  await captureScreen(page, 'deviceContacts-resume');
  await pressControl(page, 'Write to phone');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Write now');
  await pressControl(page, 'Stop');
  await expect(getControl(page, 'Keep writing')).toBeVisible();
  await captureScreen(page, 'deviceContacts-stop');
  await getControl(page, 'Stop').last().click();
  await expect(getControl(page, 'Writing stopped', 'heading')).toBeVisible();
  await captureScreen(page, 'deviceContacts-report-stopped');
});

test('pending changes', async ({ page }) => {
  await makePendingChange(page);
  await captureScreen(page, 'deviceContacts-pending-list');
  await openTab(page, 'Books');
  await captureScreen(page, 'deviceContacts-pending-card');
  await pressControl(page, /^1 change not on the phone yet/);
  await expect(getControl(page, 'Write to phone')).toBeVisible();
  await captureScreen(page, 'deviceContacts-pending-preview');
});

test('no access, then granted in the system settings', async ({ page }) => {
  await openApp(page, 'deny=contacts');
  await openReceivedPackage(page);
  await expect(getControl(page, /^Make local book/)).toBeDisabled();
  await captureScreen(page, 'received-no-access');
  await pressControl(page, 'Open Settings');
  await pressControl(page, 'Allow all contacts');
  await pressControl(page, /^Make local book/);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Updated', 'radio');
  await page.mouse.wheel(0, 380);
  await captureScreen(page, 'deviceContacts-preview-updates');
});

for (const { access, query, heading } of [
  { access: 'denied', query: 'deny=contacts', heading: 'Allow access to contacts' },
  { access: 'limited', query: 'limit=contacts', heading: 'Full access is needed' },
]) {
  test(`a pending change with ${access} access`, async ({ page }) => {
    await makePendingChange(page);
    await openApp(page, query);
    await pressControl(page, /^1 change not on the phone yet/);
    await expect(getControl(page, heading, 'heading')).toBeVisible();
    await captureScreen(page, `deviceContacts-${access}`);
  });
}

test.describe('on a small phone, in Chinese and dark', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  test('preview', async ({ page }) => {
    await openApp(page, 'locale=zh-CN');
    await pressControl(page, '“Work”的操作');
    await pressControl(page, /^设为本机通讯录/);
    await expect(getControl(page, /^替换/, 'radio')).toBeVisible();
    await captureScreen(page, 'deviceContacts-preview-small');
  });
});
