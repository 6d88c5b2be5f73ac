import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinNonEmpty } from '../../domain/text';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './fieldStyles';

interface SelectFieldProps {
  /** Shown while there is no `valueText`. */
  label: string;
  valueText: string | undefined;
  isInvalid?: boolean;
  onPress: () => void;
}

/** An input-shaped button whose `onPress` opens a picker sheet. */
export function SelectField({ label, valueText, isInvalid, onPress }: SelectFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      role="button"
      aria-label={joinNonEmpty([label, valueText], ', ')}
      onPress={() => onPress()}
      style={[fieldStyles.box, styles.select, isInvalid && fieldStyles.invalid]}
    >
      <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
        {valueText || label}
      </Text>
      <Icon name="expand-more" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  select: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  value: { flex: 1 },
});
