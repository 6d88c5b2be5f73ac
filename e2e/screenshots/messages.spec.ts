import { expect, test, type Page } from '@playwright/test';
import { captureScreen, fillField, getControl, openApp, openTab, pressControl } from '../support/app';

async function answerComposer(page: Page, choice: 'Send' | 'Cancel') {
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}

async function previewForWorkBook(page: Page, templateTitle: string) {
  await pressControl(page, /^Work/);
  await openTab(page, 'Messages');
  await pressControl(page, `Send “${templateTitle}”`);
  await pressControl(page, /^Everyone in this book/);
  await pressControl(page, 'Preview');
  await expect(getControl(page, 'Start sending')).toBeVisible();
}

test('templates', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Messages');
  await expect(getControl(page, /^Invitation/)).toBeVisible();
  await captureScreen(page, 'messages-templates');
  await pressControl(page, 'Actions for Invitation');
  await captureScreen(page, 'messages-template-menu');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'messages-editor');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'New template');
  await pressControl(page, 'Save');
  await captureScreen(page, 'messages-editor-errors');
  await fillField(page, 'Message', 'Hi !');
  await page.keyboard.press('ArrowLeft');
  await pressControl(page, '+ First name');
  await expect(getControl(page, 'Message', 'textbox')).toBeFocused();
  await page.keyboard.type(', welcome');
  await expect(page.getByText('Hi Alex, welcome!')).toBeVisible();
  await captureScreen(page, 'messages-editor-placeholder');
});

test('no templates and no books', async ({ page }) => {
  await openApp(page, 'fresh&deny=contacts');
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-empty');
  await pressControl(page, 'Send a message');
  await captureScreen(page, 'messages-no-books');
});

test('sending one by one, with a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Messages');
  await pressControl(page, 'Send “New Year”');
  await captureScreen(page, 'messages-recipients');
  await pressControl(page, /^Everyone in this book/);
  await captureScreen(page, 'messages-template-step');
  await pressControl(page, 'Preview');
  await pressControl(page, /^One by one/, 'radio');
  await captureScreen(page, 'messages-preview');
  await pressControl(page, /^Show all \d+$/);
  await captureScreen(page, 'messages-preview-all');
  await pressControl(page, 'Done');
  await pressControl(page, 'Start sending');
  await captureScreen(page, 'messages-sending');
  await pressControl(page, 'Open SMS');
  await answerComposer(page, 'Send');
  await captureScreen(page, 'messages-sent');
  await pressControl(page, 'Next');
  await answerComposer(page, 'Cancel');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'messages-cancelled');
  await page.reload();
  await expect(getControl(page, /^Finish later/)).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'messages-resume-offer');
  await pressControl(page, /^Finish later/);
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-unfinished');
  await pressControl(page, /^Continue sending,/);
  await pressControl(page, 'Close');
  await pressControl(page, /^Stop sending/);
  await captureScreen(page, 'messages-summary');
});

test('sending in batches', async ({ page }) => {
  await openApp(page, 'os=android');
  await previewForWorkBook(page, 'Invitation');
  await pressControl(page, /^In .*batch/, 'radio');
  await getControl(page, /^Show all \d+ skipped/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-skipped');
  await pressControl(page, 'Start sending');
  await captureScreen(page, 'messages-batch-text');
  await pressControl(page, 'Use this text');
  await pressControl(page, 'Open e-mail');
  await answerComposer(page, 'Send');
  await captureScreen(page, 'messages-batch-opened');
});

test('sending by WeChat when SMS and e-mail are unavailable', async ({ page }) => {
  await openApp(page, 'off=sms,mail');
  await previewForWorkBook(page, 'Catching up');
  await pressControl(page, 'Back');
  await captureScreen(page, 'messages-unavailable');
  await pressControl(page, 'Preview');
  await pressControl(page, 'Start sending');
  await captureScreen(page, 'messages-wechat');
});

test.describe('narrow, dark and in Chinese', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  test('sending a template', async ({ page }) => {
    await openApp(page, 'locale=zh-CN');
    await openTab(page, '消息');
    await captureScreen(page, 'messages-narrow-templates');
    await pressControl(page, '发送“新年祝福”');
    await pressControl(page, /^这本通讯录中的所有人/);
    await captureScreen(page, 'messages-narrow-template-step');
    await pressControl(page, '预览');
    await pressControl(page, /^逐个发送/, 'radio');
    await captureScreen(page, 'messages-narrow-preview');
    await pressControl(page, '开始发送');
    await captureScreen(page, 'messages-narrow-sending');
  });
});
