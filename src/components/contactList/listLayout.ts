import type { ContactSection } from '../../database/contactLists';

interface SectionLayout extends ContactSection {
  /** The list position of the section's first item: its title if it has one, else its first contact. */
  firstItemIndex: number;
  firstContactIndex: number;
}

interface ListLayout {
  sections: SectionLayout[];
  titleItemIndexes: ReadonlySet<number>;
  itemCount: number;
}

/** Holds no contact data, which each row loads when it is drawn. */
type ListItem =
  | { kind: 'title'; sectionIndex: number }
  | { kind: 'contact'; contactIndex: number; isFirst: boolean; isLast: boolean };

export function computeListLayout(contactSections: readonly ContactSection[], hasSectionTitles: boolean): ListLayout {
  const sections: SectionLayout[] = [];
  let itemCount = 0;
  let contactCount = 0;
  for (const section of contactSections) {
    sections.push({ ...section, firstItemIndex: itemCount, firstContactIndex: contactCount });
    itemCount += section.contactCount + (hasSectionTitles ? 1 : 0);
    contactCount += section.contactCount;
  }
  const titleItemIndexes = new Set(hasSectionTitles ? sections.map((section) => section.firstItemIndex) : []);
  return { sections, titleItemIndexes, itemCount };
}

export function getListItem({ sections, titleItemIndexes }: ListLayout, itemIndex: number): ListItem {
  const section = sections.findLast((candidate) => candidate.firstItemIndex <= itemIndex);
  if (!section) throw new RangeError(`itemIndex ${itemIndex} is in no section`);
  if (titleItemIndexes.has(itemIndex)) return { kind: 'title', sectionIndex: section.sectionIndex };
  const offset = itemIndex - section.firstItemIndex - (titleItemIndexes.size > 0 ? 1 : 0);
  return {
    kind: 'contact',
    contactIndex: section.firstContactIndex + offset,
    isFirst: offset === 0,
    isLast: offset === section.contactCount - 1,
  };
}

/** Returns the first item of the section, or of the nearest later one, or of the last one. */
export function getSectionStartIndex({ sections }: ListLayout, sectionIndex: number): number {
  const section = sections.find((candidate) => candidate.sectionIndex >= sectionIndex) ?? sections.at(-1);
  return section?.firstItemIndex ?? 0;
}
