import { appendToGroup } from '../../../../domain/collections';
import { forEachWithYield, type JobOptions } from '../../../../domain/jobs';
import { i18n } from '../../../../i18n';
import type { DirectoryEntry } from '../directoryEntry';
import { PAGE_BY_PAPER_SIZE, type PrintOptions } from '../printOptions';
import { buildBaseStyleSheet } from './baseStyleSheet';
import { CARD_RENDERER } from './cardRenderer';
import { createListRenderer } from './listRenderer';
import { buildMarkup, type Markup } from './markup';

const CSS_PIXELS_PER_POINT = 96 / 72;

interface Directory {
  overline: string;
  title: string;
  subtitle: string;
  /** In list order. */
  entries: readonly DirectoryEntry[];
}

/** Returns a self-contained document. On a screen it has the width of the paper, so it serves as its own preview. */
export async function buildDirectoryHtml(
  { overline, title, subtitle, entries }: Directory,
  { layout, paperSize }: PrintOptions,
  jobOptions?: JobOptions,
): Promise<string> {
  const page = PAGE_BY_PAPER_SIZE[paperSize];
  const renderer = layout === 'list' ? createListRenderer(entries) : CARD_RENDERER;
  const markupBySection = new Map<string, Markup[]>();
  await forEachWithYield(
    entries,
    (entry) => appendToGroup(markupBySection, entry.sectionTitle, renderer.renderEntry(entry)),
    jobOptions,
  );
  const sections = Array.from(markupBySection, (section) => renderer.renderSection(...section));
  const styleSheet: Markup = { source: buildBaseStyleSheet(page, title) + renderer.styleSheet };
  return buildMarkup`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
        <meta name="viewport" content="width=${String(Math.round(page.width * CSS_PIXELS_PER_POINT))}">
        <meta name="format-detection" content="telephone=no, email=no, address=no, date=no">
        <title>${title}</title>
        <style>${styleSheet}</style>
      </head>
      <body>
        <header><p class="caption">${overline}</p><h1>${title}</h1><p>${subtitle}</p></header>
        ${sections}
      </body>
    </html>`.source;
}
