import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MERGE_CONTACT_COUNT } from '../../../domain/duplicates/mergeRules';
import type { ScreenProps } from '../../../navigation/navigation';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { MergePreview } from '../components/merge/MergePreview';
import { NothingToMergeState } from '../components/merge/NothingToMergeState';
import { useMergeAction } from '../hooks/useMergeAction';
import { useMergeMembers } from '../hooks/useMergeMembers';

function TooManyContactsState({ selectedCount, onClose }: { selectedCount: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="groups"
      tone="warning"
      title={t('duplicates.tooMany.title')}
      message={t('duplicates.tooMany.message', { limit: MAX_MERGE_CONTACT_COUNT, selectedCount })}
    >
      <Button label={t('duplicates.tooMany.action')} onPress={onClose} />
    </EmptyState>
  );
}

export function MergeSelectionScreen({ navigation, route }: ScreenProps<'MergeSelection'>): ReactNode {
  const { t } = useTranslation();
  const { bookId, contactIds } = route.params;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const merge = useMergeAction(closeScreen);
  const membersQuery = useMergeMembers(bookId, contactIds, merge.isRunning);
  const members = membersQuery.data?.members ?? [];
  const header = <StackHeader title={t('duplicates.merge.selectionTitle')} />;

  if (members.length < 2) {
    return (
      <Screen header={header}>
        <QueryView query={membersQuery}>
          {({ liveIds }) =>
            liveIds.length > MAX_MERGE_CONTACT_COUNT ? (
              <TooManyContactsState selectedCount={liveIds.length} onClose={closeScreen} />
            ) : (
              <NothingToMergeState onContinue={closeScreen} />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  return (
    <MergePreview
      header={header}
      members={members}
      secondaryButton={<Button variant="secondary" label={t('common.cancel')} onPress={closeScreen} />}
      isDisabled={merge.isRunning}
      onMerge={(includedMembers, choices) => merge.run({ bookId, members: includedMembers, choices })}
    />
  );
}
