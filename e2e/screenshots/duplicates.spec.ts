import { writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { captureScreen, getControl, openApp, openTab, pickFile, pressControl } from '../support/app';

async function openDuplicates(page: Page) {
  await openTab(page, 'More');
  await pressControl(page, /^Duplicates/);
}

async function capturePreview(page: Page, name: string) {
  await expect(getControl(page, 'Merge')).toBeEnabled();
  await captureScreen(page, name);
}

test('from the list to an empty list', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Local/);
  await openDuplicates(page);
  await expect(getControl(page, /Sam Rivera, 2 contacts/)).toBeVisible();
  await captureScreen(page, 'duplicates-list');
  await pressControl(page, 'Merge all identical');
  await captureScreen(page, 'duplicates-confirm-identical');
  await pressControl(page, 'Merge');
  await expect(page.getByText('Merged 1 exact copy')).toBeVisible();
  await captureScreen(page, 'duplicates-merged');
  await pressControl(page, /Sam Rivera, 2 contacts/);
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePreview(page, 'duplicates-merge');
  await pressControl(page, 'Merge');
  await pressControl(page, /^Clara Novak, 2 contacts/);
  await pressControl(page, 'Not duplicates');
  await expect(getControl(page, 'No duplicates', 'heading')).toBeVisible();
  await captureScreen(page, 'duplicates-empty');
});

test('hand-picked contacts', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Work/);
  const hasPhoto = { has: page.locator('img') };
  await page.getByRole('button').filter(hasPhoto).first().click({ delay: 700 });
  const unselectedRow = page.getByRole('checkbox', { checked: false }).filter(hasPhoto).first();
  await unselectedRow.click();
  await unselectedRow.click();
  await pressControl(page, 'More actions');
  await pressControl(page, 'Merge into one contact');
  await capturePreview(page, 'duplicates-selection');
  const includedRow = page.getByRole('checkbox', { checked: true }).last();
  await includedRow.click();
  await pressControl(page, 'Photo 2', 'radio');
  await capturePreview(page, 'duplicates-photo-choice');
  await page.getByText('The other contact moves to Trash.').scrollIntoViewIfNeeded();
  await capturePreview(page, 'duplicates-kept-values');
  await includedRow.click();
  await captureScreen(page, 'duplicates-one-included');
});

test('differing notes, and more namesakes than one preview takes', async ({ page }, testInfo) => {
  const longName = { firstName: 'Maximiliana Guadalupe', lastName: 'Wolfeschlegelsteinhausen-Bergerdorff' };
  const contacts = [
    { ...longName, notes: 'Sings alto.', birthday: '1990-03-01' },
    { ...longName, notes: 'Has a van and a trailer.', birthday: '1990-01-03' },
    ...Array.from({ length: 30 }, (_, index) => ({
      firstName: '张伟',
      phones: [{ label: 'mobile', value: `+86138001380${10 + index}` }],
    })),
  ];
  const filePath = testInfo.outputPath('club.abook');
  await writeFile(filePath, JSON.stringify({ format: 'abook', version: 1, book: { name: 'Club' }, contacts }));
  await openApp(page);
  await pickFile(page, 'Import file', filePath);
  await pressControl(page, 'Import 32 contacts');
  await openDuplicates(page);
  await pressControl(page, /^Maximiliana.*2 contacts/);
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePreview(page, 'duplicates-notes');
  await pressControl(page, 'Skip for now');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'duplicates-large-cluster');
});

test.describe('dark, Chinese and 320 points wide', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('list and preview', async ({ page }) => {
    await openApp(page, 'locale=zh-CN');
    await openTab(page, '更多');
    await pressControl(page, /^重复联系人/);
    await expect(getControl(page, /Sam Rivera, 2/)).toBeVisible();
    await captureScreen(page, 'duplicates-list-compact');
    await pressControl(page, /Sam Rivera, 2/);
    await expect(getControl(page, '合并')).toBeEnabled();
    await captureScreen(page, 'duplicates-merge-compact');
  });
});
