import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/services';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { listEncodingChoices } from '../services/encodingChoices';
import type { SourceFile } from '../services/importSteps';
import { StepScreen } from './StepScreen';

interface EncodingStepProps {
  file: SourceFile;
  /** Defaults to the usual encoding for the user's language. */
  encoding: string | undefined;
  onChange: (encoding: string) => void;
  onContinue: (encoding: string) => void;
}

/** The phone's language says more than the app's, unless the app was switched to Chinese. */
function useLanguageTag(): string {
  const { i18n } = useTranslation();
  const { languageTag } = useServices().system.getLocale();
  return i18n.language.startsWith('zh') && !languageTag.startsWith('zh') ? i18n.language : languageTag;
}

export function EncodingStep({ file, encoding, onChange, onContinue }: EncodingStepProps): ReactNode {
  const { t } = useTranslation();
  const languageTag = useLanguageTag();
  const choices = useMemo(() => listEncodingChoices(file.bytes, languageTag), [file.bytes, languageTag]);
  const selectedChoice = choices.find(({ label }) => label === encoding) ?? choices[0];
  return (
    <StepScreen
      file={file}
      stage="file"
      footer={<Button label={t('common.continue')} onPress={() => onContinue(selectedChoice.label)} />}
    >
      <Banner tone="warning" icon="translate" message={t('fileImport.encoding.message')} />
      <Section title={t('fileImport.encoding.preview')}>
        <Card variant="padded">
          {selectedChoice.previewLines.map((line, index) => (
            <Text key={index} numberOfLines={1}>
              {line}
            </Text>
          ))}
        </Card>
      </Section>
      <Section title={t('fileImport.encoding.question')}>
        <Card>
          {choices.map(({ label, previewLines }) => (
            <ChoiceRow
              key={label}
              role="radio"
              overline={t(`fileImport.encoding.names.${label}`)}
              title={previewLines.join(', ')}
              maxLineCount={1}
              isChecked={label === selectedChoice.label}
              onPress={() => onChange(label)}
            />
          ))}
        </Card>
      </Section>
    </StepScreen>
  );
}
