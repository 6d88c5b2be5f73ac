import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SelectionStore } from '../../store/selection';
import { InsetOverride } from '../../ui/InsetOverride';
import { Screen } from '../../ui/Screen';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader, type SelectionHeaderProps } from './SelectionHeader';

interface SelectionScreenProps extends SelectionHeaderProps {
  /** Shown outside of selection mode. */
  header: ReactNode;
  children: ReactNode;
}

/** Ends the selection when contacts leave the list, as after a merge, so that it holds none that the user cannot see. */
function useEndSelectionOnRemoval(selectionStore: SelectionStore, contactCount: number | undefined): void {
  const previousCountRef = useRef(0);
  useEffect(() => {
    if (contactCount !== undefined && contactCount < previousCountRef.current) selectionStore.getState().endSelection();
    previousCountRef.current = contactCount ?? 0;
  }, [selectionStore, contactCount]);
}

/** A `Screen` for a contact list. In selection mode it shows the selection header and bar. */
export function SelectionScreen({ header, children, ...selectionProps }: SelectionScreenProps): ReactNode {
  const { bookId, list, selectionStore } = selectionProps;
  const isSelecting = useStore(selectionStore, (state) => state.isSelecting);
  const hasBar = useIsFocused() && isSelecting;
  useEndSelectionOnRemoval(selectionStore, list.contactCount);

  return (
    <View style={styles.container}>
      <InsetOverride clearedEdge={hasBar ? 'bottom' : undefined}>
        <Screen header={isSelecting ? <SelectionHeader {...selectionProps} /> : header}>{children}</Screen>
      </InsetOverride>
      {hasBar && <SelectionBar bookId={bookId} selectionStore={selectionStore} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
