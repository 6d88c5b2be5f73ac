import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPreviewRow } from '../../../components/contactPreview/ContactPreviewRow';
import type { BookContent } from '../../../domain/book';
import { normalizeGroupNames } from '../../../domain/group';
import { normalizeContact } from '../../../domain/normalizeContact';
import type { ImportResult, ImportWarning } from '../../../formats/importResult';
import { formatNumber } from '../../../i18n/formatValues';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import { TruncatedList } from '../../../ui/TruncatedList';
import { WarningRow } from './WarningRow';

const PREVIEW_ROW_COUNT = 3;

function countGroups({ groups, contacts }: BookContent): number {
  const names = new Set(groups.concat(contacts.flatMap((contact) => contact.groups)));
  return normalizeGroupNames([...names]).length;
}

export function ResultStatistics({ result: { content, warnings } }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const groupCount = useMemo(() => countGroups(content), [content]);
  return (
    <StatisticsCard
      statistics={[
        {
          value: formatNumber(content.contacts.length),
          label: t('fileImport.review.contacts', { count: content.contacts.length }),
        },
        { value: formatNumber(groupCount), label: t('fileImport.review.groups', { count: groupCount }) },
        {
          value: formatNumber(warnings.length),
          label: t('fileImport.review.warnings', { count: warnings.length }),
          color: warnings.length > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}

export function WarningsSection({ warnings }: { warnings: ImportWarning[] }): ReactNode {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  const title = t('fileImport.warningCount', { count: warnings.length });
  return (
    <Section title={title}>
      <TruncatedList
        title={title}
        items={warnings}
        maxRowCount={PREVIEW_ROW_COUNT}
        showAllLabel={t('common.viewAll')}
        renderItem={(warning) => <WarningRow warning={warning} />}
      />
    </Section>
  );
}

export function FirstContactsSection({ contacts }: Pick<BookContent, 'contacts'>): ReactNode {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('fileImport.review.firstContacts')}>
      <Card>
        {contacts.slice(0, PREVIEW_ROW_COUNT).map((contact, index) => (
          <ContactPreviewRow key={index} contact={normalizeContact(contact)} />
        ))}
      </Card>
    </Section>
  );
}
