import { i18n } from '../../../../i18n';
import { LIGHT_COLORS } from '../../../../ui/theme/colors';
import type { DirectoryEntry, DirectoryLine } from '../directoryEntry';
import { renderEntryHeading, renderLineText } from './entryMarkup';
import type { LayoutRenderer } from './layoutRenderer';
import { buildMarkup, type Markup } from './markup';

const COLUMNS = ['phones', 'emails', 'details'] as const;
type Column = (typeof COLUMNS)[number];

// Rows are block-level boxes, because WebKit ignores `break-inside` on a table row. Each letter has its own table, so
// the column titles recur even where the engine does not repeat `thead` on every page.
const STYLE_SHEET = `
table { width: 100%; margin-top: 12pt; border-spacing: 0; table-layout: fixed; }
thead { break-inside: avoid; break-after: avoid; }
tr { display: flex; padding: 4pt 0; border-bottom: 0.5pt solid ${LIGHT_COLORS.border}; break-inside: avoid; }
tr:has(.portrait) { align-items: center; }
tbody tr:first-child { break-before: avoid; }
th, td { display: block; flex: 1 1 0; min-width: 0; padding-right: 8pt; font-weight: inherit; text-align: left; }
tr > :first-child { flex-grow: 1.25; }
tr > :last-child { padding-right: 0; }
thead tr { align-items: baseline; padding: 0 0 2pt; border-bottom: 1pt solid ${LIGHT_COLORS.primary}; }
thead h2 { display: inline-block; min-width: 20pt; }
td .label { display: inline-block; }`;

function getColumn({ field }: DirectoryLine): Column {
  return field === 'phones' || field === 'emails' ? field : 'details';
}

function renderColumnTitle(column: Column): Markup {
  const title = column === 'details' ? i18n.t('print.document.details') : i18n.t(`fields.names.${column}`);
  return buildMarkup`<th scope="col" class="caption">${title}</th>`;
}

function renderLine(line: DirectoryLine): Markup {
  const label = buildMarkup`<span class="label">${line.label}</span>`;
  const text = renderLineText(line);
  switch (getColumn(line)) {
    case 'phones':
      return buildMarkup`<p>${text} ${label}</p>`;
    case 'emails':
      return buildMarkup`<p>${text}</p>`;
    case 'details':
      return buildMarkup`<p>${label} ${text}</p>`;
  }
}

function renderCell(entry: DirectoryEntry, column: Column): Markup {
  return buildMarkup`<td>${entry.lines.filter((line) => getColumn(line) === column).map(renderLine)}</td>`;
}

/** A column in which none of `entries` has a value is left out. */
export function createListRenderer(entries: readonly DirectoryEntry[]): LayoutRenderer {
  const usedColumns = new Set(entries.flatMap((entry) => entry.lines.map(getColumn)));
  const columns = COLUMNS.filter((column) => usedColumns.has(column));
  return {
    styleSheet: STYLE_SHEET,
    renderEntry(entry) {
      const cells = columns.map((column) => renderCell(entry, column));
      return buildMarkup`<tr><th scope="row">${renderEntryHeading(entry)}</th>${cells}</tr>`;
    },
    renderSection: (title, rows) => buildMarkup`
      <table>
        <thead><tr>
          <th scope="col"><h2>${title}</h2> <span class="caption">${i18n.t('fields.names.fullName')}</span></th>
          ${columns.map(renderColumnTitle)}
        </tr></thead>
        <tbody>${rows}</tbody>
      </table>`,
  };
}
