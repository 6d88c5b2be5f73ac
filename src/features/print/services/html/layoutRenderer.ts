import type { DirectoryEntry } from '../directoryEntry';
import type { Markup } from './markup';

/** What differs between the list and the cards. */
export interface LayoutRenderer {
  styleSheet: string;
  renderEntry: (entry: DirectoryEntry) => Markup;
  /** Wraps the rendered `entries` of one letter. */
  renderSection: (title: string, entries: Markup[]) => Markup;
}
