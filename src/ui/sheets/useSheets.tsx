import { useMemo } from 'react';
import type { JobOptions } from '../../domain/jobs';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { OptionSheet, type OptionAppearance, type OptionList } from './OptionSheet';
import { runJobInSheet } from './ProgressSheet';
import { PromptSheet, type TextPrompt } from './PromptSheet';
import type { SheetHeadingProps } from './SheetHeading';
import { useOpenSheet } from './SheetProvider';
import type { OpenSheet, SheetOptions } from './sheetStore';

export interface SheetAction extends OptionAppearance {
  run: () => unknown;
}

export interface Sheets {
  openSheet: OpenSheet;
  askConfirmation: (confirmation: Confirmation, options?: SheetOptions) => Promise<boolean>;
  promptText: (prompt: TextPrompt) => Promise<string | undefined>;
  chooseOption: <TValue>(list: OptionList<TValue>) => Promise<TValue | undefined>;
  /** Resolves after the chosen action has run, and rejects with its error. */
  showActions: (list: SheetHeadingProps & { actions: readonly SheetAction[] }) => Promise<void>;
  /** Runs `job`. If it takes a noticeable time, a sheet shows its progress and Cancel. */
  runWithProgress: <TResult>(title: string, job: (options: JobOptions) => Promise<TResult>) => Promise<TResult>;
}

function createSheets(openSheet: OpenSheet): Sheets {
  const chooseOption: Sheets['chooseOption'] = (list) =>
    openSheet((close) => <OptionSheet {...list} onClose={close} />);
  return {
    openSheet,
    chooseOption,
    askConfirmation: async (confirmation, options) =>
      (await openSheet<boolean>((close) => <ConfirmSheet {...confirmation} onClose={close} />, options)) ?? false,
    promptText: (prompt) => openSheet((close) => <PromptSheet {...prompt} onClose={close} />),
    async showActions({ actions, ...heading }) {
      const chosenAction = await chooseOption({
        ...heading,
        options: actions.map((action) => ({ ...action, value: action })),
      });
      await chosenAction?.run();
    },
    runWithProgress: (title, job) => runJobInSheet(openSheet, title, job),
  };
}

export function useSheets(): Sheets {
  const openSheet = useOpenSheet();
  return useMemo(() => createSheets(openSheet), [openSheet]);
}
