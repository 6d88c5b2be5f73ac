import { expect, test } from '@playwright/test';
import { getControl, pressControl } from '../support/app';
import { completeFirstLaunch, countPhoneContacts, sendOpenBook } from '../support/userFlows';

const CONTACT_COUNT = 40;

test('an old phone’s contacts move into the contacts app of a new phone', async ({ context }) => {
  const oldPhone = await context.newPage();
  await completeFirstLaunch(oldPhone, CONTACT_COUNT);
  const newPhone = await context.newPage();
  await completeFirstLaunch(newPhone, 0);

  await pressControl(newPhone, /^Moving from another phone/);
  await sendOpenBook(oldPhone, newPhone);
  await pressControl(newPhone, /^Make local book/);
  await pressControl(newPhone, 'Continue');
  await pressControl(newPhone, 'Write to phone');
  await pressControl(newPhone, 'Continue');
  await pressControl(newPhone, 'Write now');

  await expect(getControl(newPhone, '“Ann’s phone” is now the local book', 'heading')).toBeVisible();
  await expect.poll(() => countPhoneContacts(newPhone)).toBe(CONTACT_COUNT);
});
