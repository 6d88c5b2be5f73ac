import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { PlaceholderName } from '../../../domain/messages/placeholders';
import type { Message, MessageText } from '../../../domain/messages/template';

type FieldName = keyof MessageText;
type SelectionByField = Partial<Record<FieldName, { start: number; end: number }>>;

interface PlaceholderInsertion {
  getInputProps: (
    fieldName: FieldName,
  ) => Pick<TextInputProps, 'selection' | 'onFocus' | 'onChange' | 'onSelectionChange'>;
  /** Replaces the selection of the field that was last focused, or else appends to the body. */
  insertPlaceholder: (name: PlaceholderName) => void;
}

export function usePlaceholderInsertion(): PlaceholderInsertion {
  const { getValues, setValue, setFocus } = useFormContext<Message>();
  const focusedFieldRef = useRef<FieldName>('body');
  const selectionsRef = useRef<SelectionByField>({});
  // Set only from an insertion to the next edit: a permanently controlled selection interrupts input methods.
  const [controlledSelections, setControlledSelections] = useState<SelectionByField | null>(null);

  return {
    getInputProps: (fieldName) => ({
      selection: controlledSelections?.[fieldName],
      onFocus() {
        focusedFieldRef.current = fieldName;
      },
      onChange: () => setControlledSelections(null),
      onSelectionChange({ nativeEvent }) {
        selectionsRef.current[fieldName] = nativeEvent.selection;
        setControlledSelections(null);
      },
    }),
    insertPlaceholder(name) {
      const fieldName = getValues('channel') === 'email' ? focusedFieldRef.current : 'body';
      const text = getValues(fieldName);
      const { start, end } = selectionsRef.current[fieldName] ?? { start: text.length, end: text.length };
      const textBeforeCursor = `${text.slice(0, start)}{${name}}`;
      const selection = { start: textBeforeCursor.length, end: textBeforeCursor.length };
      setValue(fieldName, textBeforeCursor + text.slice(end), { shouldDirty: true, shouldValidate: true });
      selectionsRef.current[fieldName] = selection;
      setControlledSelections({ [fieldName]: selection });
      setFocus(fieldName);
    },
  };
}
