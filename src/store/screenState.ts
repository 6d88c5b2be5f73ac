import { useIsFocused } from '@react-navigation/native';
import { createContext, useLayoutEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { FlagStore } from '../platform/storage';
import { useRequiredContext } from '../ui/useRequiredContext';

const ACTIVE_BOOK_FLAG = 'activeBookId';

/** State that several screens share. */
export interface ScreenState {
  activeBookId: string | null;
  /** Set through `useHiddenTabBar`. */
  isTabBarHidden: boolean;
  setActiveBookId: (bookId: string) => void;
  setTabBarHidden: (isHidden: boolean) => void;
}

export async function loadScreenStore(flags: FlagStore): Promise<StoreApi<ScreenState>> {
  // The flag is a convenience: without it the app opens on its first book.
  const storedBookId = await flags.getFlag(ACTIVE_BOOK_FLAG).catch(() => null);
  return createStore<ScreenState>((set) => ({
    activeBookId: storedBookId,
    isTabBarHidden: false,
    setActiveBookId(activeBookId) {
      set({ activeBookId });
      flags.setFlag(ACTIVE_BOOK_FLAG, activeBookId).catch(() => undefined);
    },
    setTabBarHidden: (isTabBarHidden) => set({ isTabBarHidden }),
  }));
}

export const ScreenStoreContext = createContext<StoreApi<ScreenState> | null>(null);

export function useScreenState<TSelected>(select: (state: ScreenState) => TSelected): TSelected {
  return useStore(useRequiredContext(ScreenStoreContext, 'ScreenStoreContext'), select);
}

/** Hides the tab bar while the caller is mounted and its screen is focused. */
export function useHiddenTabBar(): void {
  const isFocused = useIsFocused();
  const setTabBarHidden = useScreenState((state) => state.setTabBarHidden);
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    setTabBarHidden(true);
    return () => setTabBarHidden(false);
  }, [isFocused, setTabBarHidden]);
}
