import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';
import { MARK_DIAMETER } from './icons/drawMark';
import { ICON_IMAGES } from './icons/iconImages';

const VIEW_BOX = [-MARK_DIAMETER / 2, -MARK_DIAMETER / 2, MARK_DIAMETER, MARK_DIAMETER].join(' ');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, pixelSize, content } of ICON_IMAGES) {
      const path = `assets/${fileName}`;
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(`<svg viewBox="${VIEW_BOX}" style="position: fixed; inset: 0">${content}</svg>`);
      await page.screenshot({ path, omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
