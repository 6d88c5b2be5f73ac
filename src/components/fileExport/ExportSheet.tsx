import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '../../services/exportContacts';
import { Card } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { IconCircle } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SheetHeading, SheetRows } from '../../ui/sheets/SheetHeading';

const FORMATS: readonly ExportFormat[] = ['abook', 'vcf', 'csv'];

export interface ExportChoice {
  format: ExportFormat;
  /** Messaging apps take files only through the share sheet. */
  destination: 'mail' | 'shareSheet';
}

interface ExportSheetProps {
  initialFormat: ExportFormat;
  canSendMail: boolean;
  onClose: (choice: ExportChoice) => void;
}

export function ExportSheet({ initialFormat, canSendMail, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState(initialFormat);
  return (
    <>
      <SheetHeading title={t('fileExport.title')} />
      <Card>
        {FORMATS.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`fileExport.formats.${value}.name`)}
            subtitle={t(`fileExport.formats.${value}.hint`)}
            isChecked={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Card>
      <SheetRows>
        <Row
          leading={<IconCircle name="email" tone="indigo" />}
          title={t('fileExport.mail')}
          subtitle={t(canSendMail ? 'fileExport.mailHint' : 'fileExport.mailUnavailable')}
          hasChevron={canSendMail}
          isDisabled={!canSendMail}
          onPress={() => onClose({ format, destination: 'mail' })}
        />
        <Row
          leading={<IconCircle name="ios-share" />}
          title={t('fileExport.share')}
          subtitle={t('fileExport.shareHint')}
          hasChevron
          onPress={() => onClose({ format, destination: 'shareSheet' })}
        />
      </SheetRows>
    </>
  );
}
