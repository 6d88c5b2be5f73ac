import type { ContactSection } from '../../database/contactLists';

export interface SectionLayout extends ContactSection {
  /** The list position of the section's first item: its title if it has one, else its first contact. */
  firstItemIndex: number;
  firstContactIndex: number;
  titleCount: 0 | 1;
}

export interface ListLayout {
  sections: SectionLayout[];
  /** The section of each list item. Items hold no contact data, which each row loads when it is drawn. */
  items: SectionLayout[];
}

export function computeListLayout(contactSections: readonly ContactSection[], hasSectionTitles: boolean): ListLayout {
  const titleCount = hasSectionTitles ? 1 : 0;
  const sections: SectionLayout[] = [];
  const items: SectionLayout[] = [];
  let firstContactIndex = 0;
  for (const contactSection of contactSections) {
    const section: SectionLayout = { ...contactSection, firstItemIndex: items.length, firstContactIndex, titleCount };
    sections.push(section);
    for (let offset = 0; offset < titleCount + section.contactCount; offset += 1) items.push(section);
    firstContactIndex += section.contactCount;
  }
  return { sections, items };
}

/** Returns the position of the item at `itemIndex` among its section's contacts, or -1 for the section's title. */
export function getOffsetInSection(section: SectionLayout, itemIndex: number): number {
  return itemIndex - section.firstItemIndex - section.titleCount;
}
