import type { DirectoryEntry, DirectoryLine } from '../directoryEntry';
import { buildMarkup, type Markup } from './markup';

function renderPortrait({ portrait }: DirectoryEntry): Markup | '' {
  if (!portrait) return '';
  return portrait.photoUri
    ? buildMarkup`<img class="portrait" alt="" src="${portrait.photoUri}">`
    : buildMarkup`<span class="portrait">${portrait.initials}</span>`;
}

/** The portrait, name and organization, which both layouts show alike. */
export function renderEntryHeading(entry: DirectoryEntry): Markup {
  const organization = entry.organization && buildMarkup`<p class="organization">${entry.organization}</p>`;
  return buildMarkup`<div class="heading">${renderPortrait(entry)}<div><h3>${entry.name}</h3>${organization}</div></div>`;
}

/** A long e-mail address wraps before its `@`, not in the middle of the domain. */
export function renderLineText({ field, text }: DirectoryLine): Markup {
  const wrapIndex = field === 'emails' ? text.indexOf('@') : -1;
  if (wrapIndex === -1) return buildMarkup`${text}`;
  return buildMarkup`${text.slice(0, wrapIndex)}<wbr>${text.slice(wrapIndex)}`;
}
