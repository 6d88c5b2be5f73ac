import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface SelectionState {
  /** While true, rows show check marks and a tap toggles one. */
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  selectIds: (contactIds: readonly string[]) => void;
  toggleId: (contactId: string) => void;
  endSelection: () => void;
}

/** Each row subscribes to its own id, so selecting one row renders no other. */
export type SelectionStore = StoreApi<SelectionState>;

function createSelectionStore(initialIds: readonly string[] | undefined): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    isSelecting: initialIds !== undefined,
    selectedIds: new Set(initialIds),
    selectIds: (contactIds) => set({ isSelecting: true, selectedIds: new Set(contactIds) }),
    toggleId(contactId) {
      const selectedIds = new Set(get().selectedIds);
      if (!selectedIds.delete(contactId)) selectedIds.add(contactId);
      set({ isSelecting: true, selectedIds });
    },
    endSelection: () => set({ isSelecting: false, selectedIds: new Set() }),
  }));
}

/** Creates the selection of one list. With `initialIds`, the list starts in selection mode. */
export function useSelectionStore(initialIds?: readonly string[]): SelectionStore {
  const [store] = useState(() => createSelectionStore(initialIds));
  return store;
}
