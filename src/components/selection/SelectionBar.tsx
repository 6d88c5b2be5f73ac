import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useBackOverride } from '../../navigation/useBackOverride';
import { useHiddenTabBar } from '../../store/screenState';
import { useServices } from '../../store/services';
import { BottomBar, BottomBarItem } from '../../ui/BottomBar';
import { useAction } from '../../ui/useAction';
import { useSelectionActions, type SelectionTarget } from './useSelectionActions';

/** While it is mounted, it replaces the tab bar, and going back ends the selection. */
export function SelectionBar({ bookId, selectionStore }: SelectionTarget): ReactNode {
  const { system } = useServices();
  const { endSelection } = selectionStore.getState();
  const isEmpty = useStore(selectionStore, (state) => state.selectedIds.size === 0);
  const { barActions, runAction } = useSelectionActions({ bookId, selectionStore });
  const pressAction = useAction(runAction);

  useHiddenTabBar();
  useBackOverride(true, endSelection);
  // On a tab's first screen, Android Back removes no screen, so `useBackOverride` does not see it.
  useEffect(() => system.onBackButton(endSelection), [system, endSelection]);
  // An open keyboard would cover the bar.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomBar role="toolbar">
      {barActions.map((action) => (
        <BottomBarItem
          key={action.icon}
          icon={action.icon}
          label={action.label}
          color={action.tone ?? 'primary'}
          isDisabled={isEmpty || pressAction.isRunning}
          onPress={() => pressAction.run(action)}
        />
      ))}
    </BottomBar>
  );
}
