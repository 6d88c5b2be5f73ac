import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateOrder } from '../../../formats/dateText';
import type { AmbiguousDate } from '../../../formats/spreadsheet/columnTraits';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { SourceFile } from '../services/importSteps';
import { StepScreen } from './StepScreen';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderStepProps {
  file: SourceFile;
  ambiguousDate: AmbiguousDate;
  onContinue: (dateOrder: DateOrder) => void;
}

export function DateOrderStep({ file, ambiguousDate, onContinue }: DateOrderStepProps): ReactNode {
  const { t } = useTranslation();
  const [selectedOrder, setSelectedOrder] = useState<DateOrder>();
  return (
    <StepScreen
      file={file}
      stage="columns"
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!selectedOrder}
          onPress={() => selectedOrder && onContinue(selectedOrder)}
        />
      }
    >
      <Section variant="heading" title={t('fileImport.dates.heading', { text: ambiguousDate.text })}>
        <Text variant="secondary" color="textSecondary">
          {t('fileImport.dates.message')}
        </Text>
      </Section>
      <Card>
        {DATE_ORDERS.map((dateOrder) => (
          <ChoiceRow
            key={dateOrder}
            role="radio"
            title={formatCalendarDate(ambiguousDate[dateOrder])}
            subtitle={t(`fileImport.dates.${dateOrder}`)}
            isChecked={dateOrder === selectedOrder}
            onPress={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </Card>
    </StepScreen>
  );
}
