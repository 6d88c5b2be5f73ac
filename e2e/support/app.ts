import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const TRANSITION_DURATION_MS = 500;

/** Opens the preview. `query` holds its URL parameters, such as `fresh&deny=contacts`. */
export async function openApp(page: Page, query = '') {
  // A development server would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  page.on('pageerror', (error) => expect.soft(error, 'uncaught error in the app').toBeUndefined());
  await page.goto(`/?${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
}

/** A string matches the whole accessible name. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await getControl(page, name, role).click();
}

export async function longPressControl(page: Page, name: string | RegExp) {
  await getControl(page, name).click({ delay: 700 });
}

export async function openTab(page: Page, name: string) {
  await pressControl(page, name, 'tab');
}

export async function fillField(page: Page, label: string, text: string) {
  await getControl(page, label, 'textbox')
    .or(getControl(page, label, 'searchbox'))
    .fill(text);
}

/** Presses the control `name` and answers the file picker that it opens. */
export async function pickFile(page: Page, name: string | RegExp, filePath: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, name)]);
  await chooser.setFiles(filePath);
}

export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `build/screenshots/${name}.png` });
}
