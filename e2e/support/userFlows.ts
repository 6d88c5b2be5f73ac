import { expect, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, pressControl } from './app';

/** Installs the app on a phone that holds `contactCount` contacts, and allows access to them. */
export async function completeFirstLaunch(page: Page, contactCount: number) {
  await openApp(page, `fresh&phoneContacts=${contactCount}`);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Allow');
  await expect(getControl(page, /^Local, On this phone/)).toBeVisible();
}

/** Sends the sender's open book to a receiver that is on Receive, and opens the package there. */
export async function sendOpenBook(sender: Page, receiver: Page) {
  await sender.bringToFront();
  await openTab(sender, 'Transfer');
  await pressControl(sender, 'Find nearby devices');
  await pressControl(sender, /^Device [A-Z0-9]{4}/);
  await pressControl(sender, 'Codes match');
  await receiver.bringToFront();
  await pressControl(receiver, 'Accept');
  await expect(getControl(sender, 'Transfer completed', 'heading')).toBeVisible();
  await pressControl(receiver, 'View contacts');
}

/** Opens a contact from the list of the open book. */
export async function openContact(page: Page, name: string) {
  await fillField(page, 'Search', name);
  await pressControl(page, new RegExp(`^${name}`));
  await expect(getControl(page, name, 'heading')).toBeVisible();
}

/** Counts the cards that the preview stores for the phone's own contacts app. */
export function countPhoneContacts(page: Page) {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open(`cardshelf-device-${sessionStorage.getItem('deviceNumber')}`);
        openRequest.addEventListener('success', () => {
          const keysRequest = openRequest.result.transaction('entries').objectStore('entries').getAllKeys();
          keysRequest.addEventListener('success', () =>
            resolve(keysRequest.result.filter((key) => String(key).startsWith('card:')).length),
          );
        });
      }),
  );
}
