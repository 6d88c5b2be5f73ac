import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SystemAdapter } from '../../platform/system';
import { useToasts } from '../toasts/ToastProvider';
import { useRequiredContext } from '../useRequiredContext';
import { createSheetStore, type OpenSheet } from './sheetStore';
import { SheetView } from './SheetView';

const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext, 'SheetProvider');
}

interface SheetProviderProps {
  onBackButton: SystemAdapter['onBackButton'];
  children: ReactNode;
}

/** Draws the open sheets over `children`. Screen readers and the Back button reach only the top sheet. */
export function SheetProvider({ onBackButton, children }: SheetProviderProps): ReactNode {
  const { dismissToast } = useToasts();
  // An earlier toast would cover the new sheet.
  const [store] = useState(() => createSheetStore(dismissToast));
  const { entries, openSheet } = useStore(store);
  const topEntry = entries.findLast((entry) => !entry.isClosing);

  useEffect(() => {
    if (!topEntry) return undefined;
    return onBackButton(() => {
      if (topEntry.isDismissible !== false) topEntry.dismiss();
    });
  }, [topEntry, onBackButton]);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetView key={entry.id} entry={entry} isTop={entry === topEntry} />
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
