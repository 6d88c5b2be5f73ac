import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/navigation';
import { useScreenState } from '../../store/screenState';
import { useServices } from '../../store/services';
import { BottomBar, BottomBarItem } from '../../ui/BottomBar';
import { useAction } from '../../ui/useAction';
import { useSelectionActions, type SelectionTarget } from './useSelectionActions';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Android Back and the iOS back swipe call `onBack` instead of leaving the screen. */
function useBackOverride(onBack: () => void): void {
  const { system } = useServices();
  const navigation = useAppNavigation();
  useEffect(() => system.onBackButton(onBack), [system, onBack]);
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}

/** While it is mounted, it replaces the tab bar, and going back ends the selection. */
export function SelectionBar({ bookId, selectionStore }: SelectionTarget): ReactNode {
  const setTabBarHidden = useScreenState((state) => state.setTabBarHidden);
  const isEmpty = useStore(selectionStore, (state) => state.selectedIds.size === 0);
  const { barActions, runAction } = useSelectionActions({ bookId, selectionStore });
  const pressAction = useAction(runAction);
  useBackOverride(selectionStore.getState().endSelection);

  useLayoutEffect(() => {
    // An open keyboard would cover the bar.
    Keyboard.dismiss();
    setTabBarHidden(true);
    return () => setTabBarHidden(false);
  }, [setTabBarHidden]);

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
