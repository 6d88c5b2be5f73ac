import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceName } from '../../../components/pickers/useDeviceName';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { TextButton } from '../../../ui/TextButton';

export function DeviceNameCard(): ReactNode {
  const { t } = useTranslation();
  const { deviceName, editDeviceName } = useDeviceName();
  return (
    <Card>
      <Row
        leading={<IconCircle name="smartphone" />}
        overline={t('common.deviceName.title')}
        title={deviceName}
        action={
          <TextButton
            label={t('common.edit')}
            accessibilityLabel={t('transfer.editDeviceName')}
            onPress={editDeviceName}
          />
        }
      />
    </Card>
  );
}
