import { expect, test, type Page } from '@playwright/test';
import { captureScreen, getControl, openApp, openTab, pressControl } from '../support/app';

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
  await pressControl(page, /Sam Rivera, 2 contacts/);
  await capturePreview(page, 'duplicates-merge');
  await pressControl(page, 'Merge');
  await pressControl(page, 'Merge all identical');
  await captureScreen(page, 'duplicates-confirm-identical');
  await pressControl(page, 'Merge');
  await expect(page.getByText('Merged 1 exact copy')).toBeVisible();
  await captureScreen(page, 'duplicates-merged');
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
