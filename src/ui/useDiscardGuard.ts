import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSheets } from './sheets/useSheets';

/**
 * Asks before the screen is left with unsaved changes, whether by a button, Android Back or the iOS swipe.
 * Returns the function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const isSavedRef = useRef(false);

  // After a prevented iOS swipe, the stack would focus the input again, and the keyboard would cover the question.
  useEffect(
    () => navigation.setOptions({ keyboardHandlingEnabled: !hasUnsavedChanges }),
    [navigation, hasUnsavedChanges],
  );

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await askConfirmation({
        icon: 'edit-off',
        tone: 'danger',
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSavedRef.current = true;
    Keyboard.dismiss();
    navigation.goBack();
  };
}
