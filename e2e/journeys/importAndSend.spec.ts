import { expect, test, type Page } from '@playwright/test';
import { fillField, getControl, openTab, pickFile, pressControl } from '../support/app';
import { completeFirstLaunch, openContact, sendOpenBook } from '../support/userFlows';

async function importChoir(page: Page) {
  await pickFile(page, 'Import file', 'e2e/fixtures/Choir.vcf');
  await pressControl(page, 'Import 2 contacts');
  await expect(getControl(page, 'Switch book, now Choir')).toBeVisible();
}

async function mergeNewcomersIntoChoir(page: Page) {
  await openTab(page, 'Books');
  await pickFile(page, 'Import file', 'e2e/fixtures/Newcomers.vcf');
  await pressControl(page, /^Merge into a book/, 'radio');
  await pressControl(page, 'Merge into, Local');
  await pressControl(page, /^Choir/, 'radio');
  await pressControl(page, 'Preview merge');
  await pressControl(page, 'Merge');
  await expect(getControl(page, /^欧阳修/)).toBeVisible();
}

async function changeCompany(page: Page, contactName: string, company: string) {
  await openContact(page, contactName);
  await pressControl(page, 'Edit');
  await fillField(page, 'Company', company);
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
}

test('imported and edited contacts reach a second phone and merge into its local book', async ({ context }) => {
  const sender = await context.newPage();
  await completeFirstLaunch(sender, 2);
  await importChoir(sender);
  await mergeNewcomersIntoChoir(sender);
  await changeCompany(sender, 'Nkechi Okafor', 'City Opera');
  const receiver = await context.newPage();
  await completeFirstLaunch(receiver, 2);
  await openTab(receiver, 'Transfer');
  await pressControl(receiver, 'Receive', 'radio');

  await sendOpenBook(sender, receiver);
  await pressControl(receiver, 'Merge into a book');
  await pressControl(receiver, 'Merge');

  await expect(getControl(receiver, 'Switch book, now Local')).toContainText('5 contacts');
  await expect(getControl(receiver, /^Nkechi Okafor, City Opera/)).toBeVisible();
  await openContact(receiver, 'Åke Lindström');
  await expect(getControl(receiver, /^Mobile, \+1 202 555 0172/)).toBeVisible();
  await expect(getControl(receiver, /ake@example\.com/)).toBeVisible();
});

test('an imported book and an edit survive a reload', async ({ page }) => {
  await completeFirstLaunch(page, 2);
  await importChoir(page);
  await changeCompany(page, 'Nkechi Okafor', 'City Opera');

  await page.reload();

  await pressControl(page, /^Choir, 2 contacts/);
  await expect(getControl(page, /^Nkechi Okafor, City Opera/)).toBeVisible();
});
