import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { createStyleHook, useAppColorScheme, useColors } from '../theme/theme';
import { FieldError } from './FieldError';
import { INPUT_FONT, useFieldStyles } from './fieldStyles';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  /** Shows `label` above the input. Otherwise it is the default placeholder. */
  isLabelVisible?: boolean;
  error?: string;
  /** Marks the input when its error is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelVisible,
  error,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInsideSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <View style={styles.field}>
      {isLabelVisible && (
        <Text variant="title" aria-hidden style={styles.label}>
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        placeholder={isLabelVisible ? undefined : label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.input,
          props.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          Boolean(error || isInvalid) && fieldStyles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: 2 },
  input: { ...INPUT_FONT, color: colors.text },
  multiline: { minHeight: 104, paddingTop: SPACING.md, textAlignVertical: 'top' },
}));
