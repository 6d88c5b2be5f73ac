import type { ReactNode } from 'react';
import { useScopeActions, type ScopeAction } from '../../../components/useScopeActions';
import type { ContactScope } from '../../../domain/book';
import type { Group } from '../../../domain/group';
import { Card } from '../../../ui/Card';
import { RoundAction, RoundActionRow } from '../../../ui/RoundAction';
import type { Tone } from '../../../ui/theme/colors';
import { useAction } from '../../../ui/useAction';

/** The actions on all members of `group`. */
export function GroupActionsCard({ group }: { group: Group }): ReactNode {
  const { messageAction, transferAction, printAction, exportAction } = useScopeActions();
  const scope: ContactScope = { kind: 'group', bookId: group.bookId, groupId: group.id };
  const runAction = useAction(async (action: ScopeAction) => action.run(scope));

  function renderAction(action: ScopeAction, tone: Tone): ReactNode {
    return <RoundAction icon={action.icon} tone={tone} label={action.label} onPress={() => runAction.run(action)} />;
  }

  return (
    <Card variant="padded">
      <RoundActionRow>
        {renderAction(messageAction, 'primary')}
        {renderAction(transferAction, 'warning')}
        {renderAction(printAction, 'indigo')}
        {renderAction(exportAction, 'success')}
      </RoundActionRow>
    </Card>
  );
}
