import { useRef, useState, type ReactNode } from 'react';
import { describeError } from '../../i18n/describeError';
import { TextField } from '../fields/TextField';
import { useAction } from '../useAction';
import { ConfirmButtons } from './ConfirmButtons';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

export interface TextPrompt extends SheetHeadingProps {
  label: string;
  confirmLabel: string;
  initialText?: string;
  /** Returns the error to show at the field. It receives the trimmed text. */
  validate?: (text: string) => string | undefined;
  /** Saves the text before the sheet closes. A failure is shown at the field, and the text stays. */
  onSubmit?: (text: string) => Promise<unknown>;
}

export function PromptSheet({
  label,
  confirmLabel,
  initialText = '',
  validate,
  onSubmit,
  onClose,
  ...heading
}: TextPrompt & { onClose: (text?: string) => void }): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  // The return key still reaches the field while the sheet closes.
  const isSubmittedRef = useRef(false);

  const submit = useAction(async () => {
    if (isSubmittedRef.current) return;
    const trimmedText = text.trim();
    const validationMessage = validate?.(trimmedText);
    if (validationMessage) return setErrorMessage(validationMessage);
    try {
      await onSubmit?.(trimmedText);
      isSubmittedRef.current = true;
      onClose(trimmedText);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  return (
    <>
      <SheetHeading {...heading} />
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit.run()}
      />
      <ConfirmButtons label={confirmLabel} isBusy={submit.isRunning} onPress={submit.run} onCancel={onClose} />
    </>
  );
}
