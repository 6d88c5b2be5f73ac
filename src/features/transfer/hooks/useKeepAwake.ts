import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../store/services';

/** Keeps the screen on while this screen is focused and `isEnabled` is true. A locked phone stops its transfers. */
export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useServices();
  useFocusEffect(useCallback(() => (isEnabled ? system.keepScreenAwake() : undefined), [isEnabled, system]));
}
