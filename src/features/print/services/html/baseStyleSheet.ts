import type { PageSetup } from '../../../../platform/printer';
import { LIGHT_COLORS } from '../../../../ui/theme/colors';

const FONT_FAMILY = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

/** Escapes every character, so that `text` can end neither the string nor the `style` element. */
function toCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

/** The rules that both layouts share. An engine without page-margin boxes prints no footer. */
export function buildBaseStyleSheet(page: PageSetup, footerText: string): string {
  const { primary, primaryTint, surface, text, textSecondary } = LIGHT_COLORS;
  const footerStyle = `font: 7.5pt ${FONT_FAMILY}; color: ${textSecondary};`;
  return `
@page {
  margin: ${page.margin}pt;
  @bottom-left { content: ${toCssString(footerText)}; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: ${surface}; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { font: 9pt/1.35 ${FONT_FAMILY}; color: ${text}; overflow-wrap: anywhere; }
@media screen { body { padding: ${page.margin}pt; } }
header { padding-bottom: 8pt; }
header p { color: ${textSecondary}; }
header .caption { color: ${primary}; font-size: 8.5pt; }
h1 { margin: 2pt 0 4pt; font-size: 28pt; line-height: 1.15; letter-spacing: -0.01em; }
h2 { color: ${primary}; font-size: 15pt; line-height: 1.2; }
h3 { font-size: 9.5pt; font-weight: 600; }
p, dd { white-space: pre-line; }
.caption { color: ${textSecondary}; font-size: 7pt; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
.label { color: ${textSecondary}; font-size: 7.5pt; }
.organization { color: ${textSecondary}; font-size: 8pt; }
.heading { display: flex; align-items: center; gap: 7pt; }
.portrait {
  display: flex; align-items: center; justify-content: center; flex: none; align-self: start; width: 22pt; height: 22pt;
  border-radius: 50%; object-fit: cover; background: ${primaryTint}; color: ${primary}; font-size: 8pt; font-weight: 600;
}`;
}
