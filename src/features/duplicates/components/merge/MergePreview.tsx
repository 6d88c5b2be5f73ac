import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Contact } from '../../../../domain/contact';
import type { MergeChoices } from '../../../../domain/duplicates/mergeRules';
import { summarizeContact } from '../../../../domain/names';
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
        <Card variant="padded">
          <ClusterSummary
            variant="card"
            contacts={members.map(summarizeContact)}
            title={t('common.contactCount', { count: members.length })}
            cluster={cluster}
          />
        </Card>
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
