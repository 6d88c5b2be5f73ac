import { expect, test } from '@playwright/test';
import { captureScreen, getControl, openApp, pressControl } from '../support/app';

test('birthday list', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'View all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'birthdays-preview');
  await pressControl(page, 'View all');
  await expect(getControl(page, 'Turn on for all')).toBeVisible();
  await captureScreen(page, 'birthdays-list');
  await pressControl(page, /^Remind me/);
  await captureScreen(page, 'birthdays-days-before');
  await pressControl(page, '2 days before', 'radio');
  await pressControl(page, 'Turn on for all');
  await pressControl(page, 'Allow');
  await pressControl(page, 'Whole year', 'radio');
  await captureScreen(page, 'birthdays-year');
  await getControl(page, /^Send a greeting/)
    .first()
    .click();
  await expect(getControl(page, 'Message', 'textbox')).toHaveValue(/^Happy birthday/);
  await captureScreen(page, 'birthdays-greeting');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, 'deny=notifications&launch=notification');
  await expect(getControl(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'birthdays-denied');
});

test('no birthdays', async ({ page }) => {
  await openApp(page, 'fresh&deny=contacts&launch=notification');
  await expect(getControl(page, 'Show the whole year')).toBeVisible();
  await captureScreen(page, 'birthdays-empty');
  await pressControl(page, 'Show the whole year');
  await captureScreen(page, 'birthdays-empty-year');
});

test.describe('narrow and dark', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  for (const locale of ['en-US', 'zh-CN']) {
    test(`birthday list in ${locale}`, async ({ page }) => {
      await openApp(page, `locale=${locale}&launch=notification`);
      await expect(page.getByRole('switch').first()).toBeAttached();
      await captureScreen(page, `birthdays-narrow-${locale}`);
    });
  }
});
