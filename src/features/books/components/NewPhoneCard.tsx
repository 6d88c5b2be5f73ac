import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showTab, useAppNavigation } from '../../../navigation/navigation';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';

/** Leads the owner of a phone without contacts to Receive. */
export function NewPhoneCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row
        leading={<IconCircle name="install-mobile" tone="success" />}
        title={t('books.newPhone.title')}
        subtitle={t('books.newPhone.message')}
        hasChevron
        onPress={() => showTab(navigation, 'Transfer', { screen: 'Transfer', params: { mode: 'receive' } })}
      />
    </Card>
  );
}
