import { splitIntoBatches } from '../../../../domain/collections';
import { LIGHT_COLORS } from '../../../../ui/theme/colors';
import type { DirectoryLine } from '../directoryEntry';
import { renderEntryHeading, renderLineText } from './entryMarkup';
import type { LayoutRenderer } from './layoutRenderer';
import { buildMarkup, type Markup } from './markup';

const CARDS_PER_ROW = 2;

// Each row of cards is a block, because engines differ in how they break a grid across pages.
const STYLE_SHEET = `
.row { padding: 0 1px 7pt; break-inside: avoid; }
.row h2 { margin-bottom: 7pt; padding: 8pt 0 2pt; border-bottom: 1pt solid ${LIGHT_COLORS.primary}; }
.cards { display: grid; grid-template-columns: repeat(${CARDS_PER_ROW}, minmax(0, 1fr)); gap: 7pt; }
article { padding: 8pt 10pt; border: 0.5pt solid ${LIGHT_COLORS.iconMuted}; border-radius: 6pt; }
article h3 { font-size: 11pt; }
article .portrait { width: 32pt; height: 32pt; font-size: 11pt; }
dl { display: grid; grid-template-columns: 46pt minmax(0, 1fr); align-items: baseline; gap: 1pt 5pt; margin-top: 4pt; }`;

function renderLine(line: DirectoryLine): Markup {
  return buildMarkup`<dt class="label">${line.label}</dt><dd>${renderLineText(line)}</dd>`;
}

export const CARD_RENDERER: LayoutRenderer = {
  styleSheet: STYLE_SHEET,
  renderEntry: (entry) =>
    buildMarkup`<article>${renderEntryHeading(entry)}<dl>${entry.lines.map(renderLine)}</dl></article>`,
  renderSection(title, cards) {
    const rows = splitIntoBatches(cards, CARDS_PER_ROW).map((rowCards, rowIndex) => {
      // The letter is inside the first row, so that it never ends a page.
      const heading = rowIndex === 0 ? buildMarkup`<h2>${title}</h2>` : '';
      return buildMarkup`<div class="row">${heading}<div class="cards">${rowCards}</div></div>`;
    });
    return buildMarkup`<section>${rows}</section>`;
  },
};
