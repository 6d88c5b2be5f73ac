/** What a system dialog receives from the app, and the ways in which the user can leave it. */
export interface SystemDialog {
  title: string;
  details: Record<string, string | string[]>;
  choices: readonly [string, ...string[]];
}

export interface FakeDialogs {
  /** Every dialog so far, oldest first. */
  shownDialogs: SystemDialog[];
  /** Resolves with the next queued choice, or else with the presenter's. The default presenter takes the first choice. */
  showDialog(dialog: SystemDialog): Promise<string>;
  queueChoice(choice: string): void;
  setPresenter(presentDialog: (dialog: SystemDialog) => Promise<string>): void;
}

export function createFakeDialogs(): FakeDialogs {
  const shownDialogs: SystemDialog[] = [];
  const queuedChoices: string[] = [];
  let presentDialog = (dialog: SystemDialog): Promise<string> => Promise.resolve(dialog.choices[0]);
  return {
    shownDialogs,
    async showDialog(dialog) {
      shownDialogs.push(dialog);
      return queuedChoices.shift() ?? presentDialog(dialog);
    },
    queueChoice: (choice) => void queuedChoices.push(choice),
    setPresenter(presenter) {
      presentDialog = presenter;
    },
  };
}
