import { i18n } from '../../../i18n';
import type { SheetAction } from '../../../ui/sheets/useSheets';

/** The two ways to leave an unfinished send. */
export function listExitActions({ onPause, onStop }: Record<'onPause' | 'onStop', () => unknown>): SheetAction[] {
  return [
    {
      label: i18n.t('messages.unfinished.pause'),
      description: i18n.t('messages.unfinished.pauseHint'),
      icon: 'schedule',
      run: onPause,
    },
    {
      label: i18n.t('messages.unfinished.stop'),
      description: i18n.t('messages.unfinished.stopHint'),
      icon: 'stop',
      tone: 'danger',
      run: onStop,
    },
  ];
}
