import { expect, test, type Page } from '@playwright/test';
import { fillField, getControl, openTab, pressControl } from '../support/app';
import { completeFirstLaunch, countPhoneContacts } from '../support/userFlows';

const CONTACT_COUNT = 80;

async function startCopyOfResults(page: Page, condition: string) {
  await pressControl(page, /^Condition 1/);
  await pressControl(page, condition, 'radio');
  await pressControl(page, 'Select');
  await pressControl(page, 'Select all');
  await pressControl(page, 'More actions');
  await pressControl(page, /^Copy to another book/);
}

async function createTargetBook(page: Page, bookName: string) {
  await fillField(page, 'Book name', bookName);
  await pressControl(page, 'Create');
  await expect(page.getByRole('alert')).toContainText(`to “${bookName}”`);
}

async function readContactCount(page: Page, bookName: string) {
  const label = await getControl(page, new RegExp(`^${bookName},`)).getAttribute('aria-label');
  return Number(label?.replaceAll(',', '').match(/(\d+) contacts/)?.[1]);
}

test('a phone’s contacts split into two books, and only the personal one stays on the phone', async ({ page }) => {
  await completeFirstLaunch(page, CONTACT_COUNT);
  await openTab(page, 'Contacts');
  await pressControl(page, 'Advanced search');
  await pressControl(page, /^Field 1/);
  await pressControl(page, 'Company', 'radio');
  await startCopyOfResults(page, 'is not empty');
  await createTargetBook(page, 'Work');
  await startCopyOfResults(page, 'is empty');
  await pressControl(page, 'New book');
  await createTargetBook(page, 'Personal');
  await openTab(page, 'Books');
  const workCount = await readContactCount(page, 'Work');

  await pressControl(page, 'Actions for Personal');
  await pressControl(page, /^Set as local/);
  await pressControl(page, /^Replace/, 'radio');
  await pressControl(page, 'Write to phone');
  await pressControl(page, 'Continue');
  await fillField(page, 'Number of contacts', String(workCount));
  await pressControl(page, 'Delete');
  await pressControl(page, 'Done');
  await openTab(page, 'Books');

  await expect(getControl(page, /^Personal, On this phone/)).toBeVisible();
  expect(await readContactCount(page, 'Personal')).toBe(CONTACT_COUNT - workCount);
  await expect.poll(() => countPhoneContacts(page)).toBe(CONTACT_COUNT - workCount);
});
