import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Contact } from '../../../../domain/contact';
import type { MergeChoices } from '../../../../domain/duplicates/mergeRules';
import { summarizeContact } from '../../../../domain/names';
import { formatDisplayName } from '../../../../i18n/formatValues';
import type { BookCluster } from '../../../../services/findBookDuplicates';
import { useSelectionStore } from '../../../../store/selection';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { Columns } from '../../../../ui/Columns';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { ClusterSummary } from '../ClusterSummary';
import { MemberSection } from './MemberSection';
import { MergeFields } from './MergeFields';

interface MergePreviewProps {
  header: ReactNode;
  members: readonly Contact[];
  cluster?: BookCluster;
  /** The button beside Merge. */
  secondaryButton: ReactNode;
  isDisabled: boolean;
  onMerge: (includedMembers: Contact[], choices: MergeChoices) => void;
  /** Shown at the end of the body. */
  children?: ReactNode;
}

/** A name that all members share is the title, because no choice of name follows to say who they are. */
function SummaryCard({ members, cluster }: Pick<MergePreviewProps, 'members' | 'cluster'>): ReactNode {
  const { t } = useTranslation();
  const contacts = members.map(summarizeContact);
  const [name = '', ...otherNames] = new Set(contacts.map((contact) => formatDisplayName(contact.displayName)));
  const countText = t('common.contactCount', { count: members.length });
  const texts = otherNames.length === 0 ? { title: name, subtitle: countText } : { title: countText };
  return (
    <Card variant="padded">
      <ClusterSummary variant="card" contacts={contacts} cluster={cluster} {...texts} />
    </Card>
  );
}

export function MergePreview({
  header,
  members,
  cluster,
  secondaryButton,
  isDisabled,
  onMerge,
  children,
}: MergePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<MergeChoices>({});
  const { selectedIds, toggleId } = useStore(useSelectionStore(members.map((member) => member.id)));
  const includedMembers = members.filter((member) => selectedIds.has(member.id));
  const canMerge = includedMembers.length > 1;

  const footer = (
    <Columns>
      {secondaryButton}
      <Button
        label={t('duplicates.merge.action')}
        isDisabled={isDisabled || !canMerge}
        onPress={() => onMerge(includedMembers, choices)}
      />
    </Columns>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <SummaryCard members={members} cluster={cluster} />
        {(members.length > 2 || !canMerge) && (
          <MemberSection members={members} includedIds={selectedIds} onToggle={toggleId} />
        )}
        {canMerge ? (
          <MergeFields members={includedMembers} choices={choices} onChange={setChoices} />
        ) : (
          <Banner message={t('duplicates.merge.tooFewIncluded')} />
        )}
        {children}
      </ScrollBody>
    </Screen>
  );
}
