import { expect, test, type Page } from '@playwright/test';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

const LONG_FIRST_NAME = 'Maximiliana Konstantina';
const LONG_LAST_NAME = 'Wolfeschlegelsteinhausen-Bergerdorff';
const LONG_BOOK_NAME = 'Riverside Neighborhood Association and Playground Volunteers';

const VARIANTS = [
  { name: 'dark', options: { colorScheme: 'dark' as const } },
  { name: 'chinese', query: 'locale=zh-CN', strings: zh },
  { name: 'narrow', options: { viewport: { width: 320, height: 568 } } },
  { name: 'tablet', options: { viewport: { width: 1180, height: 820 } } },
  { name: 'landscape', options: { viewport: { width: 844, height: 390 } } },
  { name: 'large-text', query: 'fontScale=2' },
  { name: 'narrow-large-text', query: 'fontScale=2', options: { viewport: { width: 320, height: 568 } } },
];

async function captureMainScreens(page: Page, prefix: string, strings: typeof zh) {
  const { tabs } = strings.common;
  await expect(getControl(page, /^Work, /)).toBeVisible();
  await captureScreen(page, `${prefix}-books`);
  await pressControl(page, strings.common.actionsFor.replace('{{name}}', 'Work'));
  await captureScreen(page, `${prefix}-sheet`);
  await getControl(page, strings.common.dismiss).click({ position: { x: 5, y: 5 } });
  await openTab(page, tabs.Contacts);
  await captureScreen(page, `${prefix}-contacts`);
  await pressControl(page, 'Choir', 'radio');
  await captureScreen(page, `${prefix}-group`);
  await fillField(page, strings.common.search, 'Ann');
  await pressControl(page, /^Ann Lee/);
  await expect(getControl(page, 'Ann Lee', 'heading')).toBeVisible();
  await captureScreen(page, `${prefix}-detail`);
  await pressControl(page, strings.common.edit);
  await captureScreen(page, `${prefix}-editor`);
  await pressControl(page, strings.common.cancel);
  for (const tabName of ['Messages', 'Transfer', 'More'] as const) {
    await openTab(page, tabs[tabName]);
    await captureScreen(page, `${prefix}-${tabName.toLowerCase()}`);
  }
  await pressControl(page, new RegExp(`^${strings.settings.title}`));
  await captureScreen(page, `${prefix}-settings`);
}

for (const { name, options = {}, query, strings = en } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);

    test('main screens', async ({ page }) => {
      await openApp(page, query);
      await captureMainScreens(page, `variants-${name}`, strings);
    });
  });
}

test('list beside detail on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 780 });
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await expect(getControl(page, 'Ann Lee', 'heading')).toBeVisible();
  await captureScreen(page, 'variants-tablet-split');
});

test('a book and a contact with 60-character names', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'New book');
  await fillField(page, 'Book name', LONG_BOOK_NAME);
  await pressControl(page, 'Create');
  await captureScreen(page, 'variants-long-name-books');
  await pressControl(page, `Actions for ${LONG_BOOK_NAME}`);
  await captureScreen(page, 'variants-long-name-sheet');
  await getControl(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
  await pressControl(page, /^Riverside/);
  await pressControl(page, 'New contact');
  await fillField(page, 'First name', LONG_FIRST_NAME);
  await fillField(page, 'Last name', LONG_LAST_NAME);
  await fillField(page, 'Company', LONG_BOOK_NAME);
  await pressControl(page, 'Add e-mail');
  await fillField(page, 'E-mail', `${LONG_LAST_NAME.toLowerCase()}@example.com`);
  await captureScreen(page, 'variants-long-name-editor');
  await pressControl(page, 'Save');
  await captureScreen(page, 'variants-long-name-contacts');
  await pressControl(page, /^Maximiliana/);
  await captureScreen(page, 'variants-long-name-detail');
  for (const tabName of ['Transfer', 'More']) {
    await openTab(page, tabName);
    await captureScreen(page, `variants-long-name-${tabName.toLowerCase()}`);
  }
});
