import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, longPressControl, openApp, openTab, pressControl } from '../support/app';

/** Opens the sample book "Work" in the Contacts tab. */
async function openWorkBook(page: Page) {
  await openApp(page);
  await pressControl(page, /^Work, /);
}

async function selectFirstContacts(page: Page, contactCount: number) {
  await longPressControl(
    page,
    (await getControl(page, /^A\S+ \S+, /)
      .first()
      .getAttribute('aria-label')) ?? '',
  );
  for (let index = 1; index < contactCount; index += 1) {
    await page.getByRole('checkbox', { checked: false }).first().click();
  }
}

async function chooseCondition(page: Page, position: number, fieldName: string, operator: string) {
  await pressControl(page, new RegExp(`^Field ${position}`));
  await pressControl(page, fieldName, 'radio');
  await pressControl(page, new RegExp(`^Condition ${position}`));
  await pressControl(page, operator, 'radio');
}

test('multi-select', async ({ page }) => {
  await openWorkBook(page);
  await selectFirstContacts(page, 3);
  await captureScreen(page, 'selection-list');
  await pressControl(page, 'More actions');
  await captureScreen(page, 'selection-menu');
  await pressControl(page, 'Move to another book');
  await captureScreen(page, 'selection-move');
  await pressControl(page, /^Alumni 2009/);
  await captureScreen(page, 'selection-moved');
  await pressControl(page, 'Undo');
  await expect(page.getByText('112 contacts', { exact: true })).toBeVisible();
  await selectFirstContacts(page, 1);
  await pressControl(page, 'Select all');
  await pressControl(page, 'Delete');
  await fillField(page, 'Number of contacts', '112');
  await captureScreen(page, 'selection-typed-confirmation');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Add to group');
  await captureScreen(page, 'selection-add-to-group');
});

test('groups', async ({ page }) => {
  await openWorkBook(page);
  await openTab(page, 'More');
  await pressControl(page, /^Groups/);
  await captureScreen(page, 'groups-list');
  await pressControl(page, /^Clients, /);
  await captureScreen(page, 'groups-detail');
  await getControl(page, /^Remove .* from group$/)
    .first()
    .click();
  await captureScreen(page, 'groups-remove-member');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Actions for Clients');
  await pressControl(page, 'Delete group');
  await captureScreen(page, 'groups-delete');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Add members');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'groups-member-picker');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');
  await pressControl(page, 'New group');
  await fillField(page, 'Group name', 'press');
  await pressControl(page, 'Create');
  await captureScreen(page, 'groups-name-error');
  await fillField(page, 'Group name', 'Neighborhood association board members');
  await pressControl(page, 'Create');
  await pressControl(page, /^Neighborhood/);
  await captureScreen(page, 'groups-no-members');
});

test('book without groups', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^New (empty )?book/);
  await fillField(page, 'Book name', 'Club');
  await pressControl(page, 'Create');
  await pressControl(page, /^Club, /);
  await openTab(page, 'More');
  await pressControl(page, /^Groups/);
  await captureScreen(page, 'groups-empty');
});

test('groups of a deleted book', async ({ page }) => {
  await openWorkBook(page);
  await openTab(page, 'More');
  await pressControl(page, /^Groups/);
  await openTab(page, 'Books');
  await pressControl(page, 'Actions for Work');
  await pressControl(page, 'Delete');
  await fillField(page, 'Number of contacts', '112');
  await pressControl(page, 'Delete');
  await expect(page.getByText('Deleted “Work”')).toBeVisible();
  await openTab(page, 'More');
  await expect(getControl(page, 'Open Backups')).toBeVisible();
  await captureScreen(page, 'groups-missing-book');
});

test('advanced search', async ({ page }) => {
  await openWorkBook(page);
  await pressControl(page, 'Advanced search');
  await captureScreen(page, 'search-start');
  await pressControl(page, /^Field 1/);
  await captureScreen(page, 'search-fields');
  await pressControl(page, 'Name', 'radio');
  await chooseCondition(page, 1, 'E-mail', 'is empty');
  await pressControl(page, 'Add condition');
  await chooseCondition(page, 2, 'Company', 'starts with');
  await fillField(page, 'Value 2', 'S');
  await expect(getControl(page, /^\d results?$/, 'heading')).toBeVisible();
  await captureScreen(page, 'search-results');
  await pressControl(page, 'Select');
  await pressControl(page, 'Select all');
  await captureScreen(page, 'search-selection');
  await fillField(page, 'Value 2', 'qqq');
  await expect(getControl(page, 'No results', 'heading')).toBeVisible();
  await captureScreen(page, 'search-no-results');
});

test('Trash', async ({ page }) => {
  await openWorkBook(page);
  await selectFirstContacts(page, 3);
  await pressControl(page, 'Delete');
  await expect(getControl(page, 'Delete 3 contacts?', 'heading')).toBeVisible();
  await pressControl(page, 'Delete');
  await openTab(page, 'More');
  await pressControl(page, /^Groups/);
  await pressControl(page, 'Actions for Press');
  await pressControl(page, 'Delete group');
  await pressControl(page, 'Delete');
  await pressControl(page, 'Back');
  await expect(getControl(page, 'Undo')).toBeHidden();
  await pressControl(page, /^Trash/);
  await captureScreen(page, 'trash-list');
  await fillField(page, 'Search', 'qqq');
  await captureScreen(page, 'trash-no-matches');
  await pressControl(page, 'Show everything');
  await pressControl(page, /^Press, /);
  await captureScreen(page, 'trash-item-menu');
  await pressControl(page, 'Delete for good');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Empty Trash');
  await captureScreen(page, 'trash-empty-confirmation');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'trash-empty');
});
