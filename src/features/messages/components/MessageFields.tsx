import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACEHOLDER_NAMES } from '../../../domain/messages/placeholders';
import { MAX_BODY_LENGTH, type Message } from '../../../domain/messages/template';
import { countCharacters } from '../../../domain/text';
import { Chip } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { usePlaceholderInsertion } from '../hooks/usePlaceholderInsertion';

/** The subject and body inputs of the enclosing form, whose values extend `Message`. */
export function MessageFields({ canInsertPlaceholders = true }: { canInsertPlaceholders?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Message>();
  const [channel, body] = useWatch({ control, name: ['channel', 'body'] });
  const { getInputProps, insertPlaceholder } = usePlaceholderInsertion();
  return (
    <>
      {channel === 'email' && (
        <FormTextField
          name="subject"
          label={t('messages.fields.subject')}
          isLabelVisible
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
          {...getInputProps('subject')}
        />
      )}
      <View style={styles.bodyField}>
        <View style={styles.labelLine}>
          <Text variant="title" aria-hidden>
            {t('messages.fields.body')}
          </Text>
          <Text variant="badge" color="textSecondary">
            {t('common.progress', { position: countCharacters(body), total: MAX_BODY_LENGTH })}
          </Text>
        </View>
        {/* Above the input, where the keyboard does not cover them. */}
        {canInsertPlaceholders && (
          <View style={styles.chips}>
            {PLACEHOLDER_NAMES.map((name) => (
              <Chip
                key={name}
                role="button"
                label={t(`messages.placeholders.${name}`)}
                onPress={() => insertPlaceholder(name)}
              />
            ))}
          </View>
        )}
        <FormTextField
          name="body"
          label={t('messages.fields.body')}
          placeholder={t('messages.fields.bodyPlaceholder')}
          multiline
          style={styles.bodyInput}
          {...getInputProps('body')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bodyField: { gap: SPACING.xs },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  bodyInput: { minHeight: 132, maxHeight: 220 },
});
