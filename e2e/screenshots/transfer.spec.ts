import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

const PEER_PATTERN = /^Device [A-Z0-9]{4}/;
const PHOTO_DECODE_DELAY_MS = 500;

/** Chromium can stop drawing a page that is behind another one, and a click waits for a frame. */
async function pressOnPhone(...[page, name, role]: Parameters<typeof pressControl>) {
  await page.bringToFront();
  await pressControl(page, name, role);
}

async function openTransfer(page: Page, query = '') {
  await openApp(page, query);
  await openTab(page, 'Transfer');
}

async function captureState(page: Page, heading: string | RegExp, name: string) {
  await expect(getControl(page, heading, 'heading')).toBeVisible();
  await captureScreen(page, `transfer-${name}`);
}

async function chooseBook(page: Page, name: RegExp) {
  await pressControl(page, 'Change what to send');
  await pressControl(page, /^A whole book/);
  await pressControl(page, name, 'radio');
}

/** Leaves `sender` looking for devices with the book "Work", and returns a second phone that is on Receive. */
async function openTwoPhones(sender: Page, senderQuery = '', receiverQuery = '') {
  await openTransfer(sender, senderQuery);
  await chooseBook(sender, /^Work/);
  const receiver = await sender.context().newPage();
  await openTransfer(receiver, receiverQuery);
  await pressOnPhone(receiver, 'Receive', 'radio');
  await pressOnPhone(sender, 'Find nearby devices');
  return receiver;
}

test('a completed transfer', async ({ page: sender }) => {
  const receiver = await openTwoPhones(sender, 'radio=isolated');
  await captureState(receiver, PEER_PATTERN, 'receive');
  await expect(getControl(sender, PEER_PATTERN)).toBeVisible();
  await captureScreen(sender, 'transfer-send');
  await pressOnPhone(sender, PEER_PATTERN);
  await captureState(sender, 'Compare the codes', 'code');
  await captureState(receiver, /wants to send/, 'offer');
  await pressOnPhone(receiver, 'Accept');
  await captureState(receiver, /^Waiting for/, 'accepted');
  await pressOnPhone(sender, 'Codes match');
  await expect(sender.getByText(/^\d\d of \d+$/)).toBeVisible();
  await captureScreen(sender, 'transfer-sending');
  await captureScreen(receiver, 'transfer-receiving');
  await captureState(sender, 'Transfer completed', 'sent');
  await captureState(receiver, 'Transfer completed', 'received');
  await pressOnPhone(sender, 'Done');
  await sender.getByText('Completed', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(sender, 'transfer-history');
});

test('transfers that do not complete', async ({ page: sender }) => {
  const receiver = await openTwoPhones(sender, 'radio=slow,isolated');
  await pressOnPhone(sender, PEER_PATTERN);
  await pressOnPhone(sender, 'Codes match');
  await captureState(sender, /^Waiting for/, 'waiting');
  await pressOnPhone(receiver, 'Reject');
  await captureState(sender, 'Transfer rejected', 'rejected');

  await pressOnPhone(sender, 'Retry');
  await pressOnPhone(sender, 'Codes differ');
  await captureState(receiver, 'The codes didn’t match', 'codes-differ');

  await pressOnPhone(sender, 'Retry');
  await pressOnPhone(sender, 'Codes match');
  await pressOnPhone(receiver, 'Accept');
  await pressOnPhone(receiver, 'Close');
  await captureState(receiver, 'Stop the transfer?', 'stop');
  await pressOnPhone(receiver, 'Stop');
  await captureState(sender, 'Transfer canceled', 'canceled');

  await pressOnPhone(sender, 'Retry');
  await pressOnPhone(sender, 'Codes match');
  await receiver.close();
  await captureState(sender, 'Transfer failed', 'disconnected');

  await pressOnPhone(sender, 'Retry');
  await captureState(sender, /^Connecting to/, 'connecting');
  await captureState(sender, /^Couldn’t reach/, 'unreachable');
});

test('a receiver that is out of storage', async ({ page: sender }) => {
  const receiver = await openTwoPhones(sender, '', 'fail=disk');
  await pressOnPhone(sender, PEER_PATTERN);
  await pressOnPhone(sender, 'Codes match');
  await pressOnPhone(receiver, 'Accept');
  await captureState(receiver, /out of storage/, 'disk-full');
  await captureState(sender, /out of storage/, 'peer-disk-full');
});

test('a busy receiver', async ({ page: sender, context }) => {
  await openTwoPhones(sender);
  const otherSender = await context.newPage();
  await openTransfer(otherSender);
  await pressOnPhone(sender, PEER_PATTERN);
  await expect(getControl(sender, 'Codes match')).toBeVisible();
  await pressOnPhone(otherSender, 'Find nearby devices');
  await pressOnPhone(otherSender, PEER_PATTERN);
  await captureState(otherSender, /is busy$/, 'busy');
});

test('a large book without Wi-Fi', async ({ page: sender }) => {
  await openTwoPhones(sender, 'contacts=8000&off=wifi');
  await chooseBook(sender, /^Directory/);
  await pressOnPhone(sender, PEER_PATTERN);
  await captureState(sender, 'Wi-Fi would be faster', 'wifi-off');
});

test('a package above 50 MB over Wi-Fi', async ({ page: sender }) => {
  const receiver = await openTwoPhones(sender, 'photos=large');
  await expect(sender.getByText(/^This is over 50 MB/)).toBeVisible();
  await captureScreen(sender, 'transfer-large-estimate');
  await pressOnPhone(sender, PEER_PATTERN);
  await captureState(sender, 'This is over 50 MB', 'large-warning');
  await pressOnPhone(sender, 'Continue');
  await pressOnPhone(sender, 'Codes match');
  await pressOnPhone(receiver, 'Accept');
  await expect(receiver.getByText(/^Using Wi-Fi/)).toBeVisible();
  await captureScreen(receiver, 'transfer-wifi');
  await expect(getControl(sender, 'Transfer completed', 'heading')).toBeVisible({ timeout: 120_000 });
});

test('one contact and nobody in range', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Contacts');
  await pressControl(page, /^Ann Lee/);
  await pressControl(page, 'Transfer');
  await captureState(page, 'Send over Bluetooth', 'single-contact');
  await pressControl(page, 'Find nearby devices');
  await captureScreen(page, 'transfer-looking');
  await captureState(page, 'Nobody found yet', 'nobody-found');
});

for (const [query, heading, name] of [
  ['off=bluetooth', 'Bluetooth is off', 'bluetooth-off'],
  ['deny=bluetooth', 'Allow Bluetooth', 'permission-denied'],
  ['off=location&os=android', 'Location is off', 'location-off'],
  ['radio=unsupported', 'Bluetooth isn’t available', 'unsupported'],
] as const) {
  test(`the prompt for ${query}`, async ({ page }) => {
    await openTransfer(page, query);
    await pressControl(page, 'Find nearby devices');
    await captureState(page, heading, name);
  });
}

test('a phone that cannot advertise', async ({ page }) => {
  await openTransfer(page, 'radio=noAdvertising');
  await pressControl(page, 'Receive', 'radio');
  await captureState(page, 'This phone can’t be made visible', 'cannot-advertise');
});

test('Receive on a phone without Bluetooth LE', async ({ page }) => {
  await openTransfer(page, 'radio=unsupported');
  await pressControl(page, 'Receive', 'radio');
  await captureState(page, 'Bluetooth isn’t available', 'receive-unsupported');
});

test('no books, then an empty book', async ({ page }) => {
  await openTransfer(page, 'fresh&deny=contacts');
  await captureState(page, 'Nothing to send yet', 'no-books');
  await openTab(page, 'Books');
  await pressControl(page, 'Create an empty book');
  await fillField(page, 'Book name', 'Choir');
  await pressControl(page, 'Create');
  await openTab(page, 'Transfer');
  await expect(page.getByText(/^There are no contacts here to send/)).toBeVisible();
  await captureScreen(page, 'transfer-empty-book');
});

test('preparing the photos', async ({ page: sender }) => {
  await openTwoPhones(sender);
  // A browser decodes the sample photos too quickly for a screenshot.
  await sender.evaluate((delayMs) => {
    const decodeImage = window.createImageBitmap.bind(window);
    window.createImageBitmap = async (image: ImageBitmapSource) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return decodeImage(image);
    };
  }, PHOTO_DECODE_DELAY_MS);
  await pressOnPhone(sender, PEER_PATTERN);
  await expect(sender.getByText(/^Photo \d+ of/)).toBeVisible();
  await captureState(sender, 'Getting ready', 'preparing');
});

test.describe('in Chinese and dark mode on a small phone', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('a transfer', async ({ page: sender, context }) => {
    const receiver = await context.newPage();
    for (const page of [sender, receiver]) {
      await openApp(page, 'locale=zh-CN&radio=slow,isolated');
      await openTab(page, '传输');
    }
    await pressOnPhone(receiver, '接收', 'radio');
    await captureScreen(receiver, 'transfer-small-receive');
    await captureScreen(sender, 'transfer-small-send');
    await pressOnPhone(sender, '查找附近的设备');
    await pressOnPhone(sender, /^设备 [A-Z0-9]{4}/);
    await captureState(sender, '核对验证码', 'small-code');
    await captureState(receiver, /想发送/, 'small-offer');
    await pressOnPhone(sender, '验证码一致');
    await pressOnPhone(receiver, '接受');
    await expect(receiver.getByText('剩余')).toBeVisible();
    await captureScreen(receiver, 'transfer-small-receiving');
  });
});
