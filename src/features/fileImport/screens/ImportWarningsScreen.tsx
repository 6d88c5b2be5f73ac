import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../ui/CardList';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { Screen } from '../../../ui/Screen';
import { WarningRow } from '../components/WarningRow';
import { useWarningList } from '../hooks/warningList';

export function ImportWarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { warnings } = useWarningList();
  return (
    <Screen header={<StackHeader title={t('fileImport.warningCount', { count: warnings.length })} />}>
      <CardList
        items={warnings}
        getKey={(_, index) => String(index)}
        renderItem={(warning) => <WarningRow warning={warning} />}
      />
    </Screen>
  );
}
