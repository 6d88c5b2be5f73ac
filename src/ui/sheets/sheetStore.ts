import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface SheetOptions {
  /** `content` fits the sheet to its content, which scrolls if needed. `full` is for content with its own list. */
  size?: 'content' | 'full';
  /** False ignores the backdrop, the drag and the Back button. */
  isDismissible?: boolean;
  /** Closes the sheet when aborted. */
  signal?: AbortSignal;
}

/** Shows a sheet and resolves with the value that its content passes to `close`, or undefined when it is dismissed. */
export type OpenSheet = <TResult = void>(
  renderContent: (close: (result?: TResult) => void) => ReactNode,
  options?: SheetOptions,
) => Promise<TResult | undefined>;

export interface SheetEntry extends SheetOptions {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  dismiss: () => void;
  /** Unmounts the sheet, after its closing animation. */
  remove: () => void;
}

export interface SheetState {
  entries: SheetEntry[];
  openSheet: OpenSheet;
}

export function createSheetStore(onOpen: () => void): StoreApi<SheetState> {
  let nextId = 0;
  return createStore<SheetState>((set, get) => ({
    entries: [],
    openSheet: (renderContent, options = {}) =>
      new Promise((resolve) => {
        if (options.signal?.aborted) return resolve(undefined);
        const id = nextId++;
        const close: Parameters<typeof renderContent>[0] = (result) => {
          if (!get().entries.some((entry) => entry.id === id && !entry.isClosing)) return;
          Keyboard.dismiss();
          set({ entries: get().entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)) });
          resolve(result);
        };
        const dismiss = (): void => close();
        const remove = (): void => set({ entries: get().entries.filter((entry) => entry.id !== id) });

        options.signal?.addEventListener('abort', dismiss);
        Keyboard.dismiss();
        onOpen();
        set({
          entries: [
            ...get().entries,
            { ...options, id, content: renderContent(close), isClosing: false, dismiss, remove },
          ],
        });
      }),
  }));
}
