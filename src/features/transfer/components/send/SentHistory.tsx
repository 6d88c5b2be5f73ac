import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPackages } from '../../../../database/transferPackages';
import type { TransferState } from '../../../../domain/transferPackage';
import { formatRelativeDay } from '../../../../i18n/formatDates';
import { useDatabaseQuery } from '../../../../store/queries';
import { useServices } from '../../../../store/services';
import { Badge } from '../../../../ui/Badge';
import { Card } from '../../../../ui/Card';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import type { Tone } from '../../../../ui/theme/colors';

const TONE_BY_STATE: Record<TransferState, Tone> = {
  pending: 'primary',
  offered: 'primary',
  transferring: 'primary',
  completed: 'success',
  rejected: 'warning',
  failed: 'danger',
};

export function SentHistory(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { data: packages = [] } = useDatabaseQuery(['sentPackages'], ({ database }) => listPackages(database, 'sent'));
  if (packages.length === 0) return null;

  return (
    <Section title={t('transfer.history.title')}>
      <Card>
        {packages.map(({ id, peerName, bookName, itemCount, createdAt, state }) => (
          <Row
            key={id}
            title={peerName}
            subtitle={[
              bookName,
              t('common.contactCount', { count: itemCount }),
              formatRelativeDay(createdAt, system.getCurrentTime()),
            ].join(' • ')}
            trailing={<Badge label={t(`transfer.history.states.${state}`)} tone={TONE_BY_STATE[state]} />}
          />
        ))}
      </Card>
    </Section>
  );
}
