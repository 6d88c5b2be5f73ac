import { useState } from 'react';
import { useBackOverride } from '../../../navigation/useBackOverride';
import type { ImportStep } from '../services/importSteps';

interface HistoryEntry {
  step: ImportStep;
  previousEntry?: HistoryEntry;
}

interface StepHistory {
  step: ImportStep;
  /** Stores the user's choices in the current step, so that they are still there after going back to it. */
  replaceStep: (step: ImportStep) => void;
  pushStep: (step: ImportStep) => void;
}

/** Makes the back arrow, Android Back and the iOS swipe return to the previous step before they leave the screen. */
export function useStepHistory(firstStep: ImportStep): StepHistory {
  const [entry, setEntry] = useState<HistoryEntry>({ step: firstStep });
  const { previousEntry } = entry;

  useBackOverride(previousEntry !== undefined, () => setEntry(previousEntry ?? entry));

  return {
    step: entry.step,
    replaceStep: (step) => setEntry({ step, previousEntry }),
    pushStep: (step) => setEntry({ step, previousEntry: entry }),
  };
}
