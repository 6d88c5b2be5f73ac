import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook, useAppColorScheme, useColors } from '../theme/theme';
import { INPUT_FONT } from './fieldStyles';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={22} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  input: { ...INPUT_FONT, flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, padding: 0, color: colors.text },
}));
