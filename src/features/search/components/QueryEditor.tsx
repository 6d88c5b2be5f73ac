import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchCondition, SearchQuery } from '../../../domain/advancedSearch';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { TextButton } from '../../../ui/TextButton';
import { ConditionCard } from './ConditionCard';

const COMBINATORS = ['and', 'or'] as const;
const BLANK_CONDITION: SearchCondition = { fieldName: 'fullName', operator: 'contains', text: '' };

export const BLANK_QUERY: SearchQuery = { combinator: 'and', conditions: [BLANK_CONDITION] };

interface QueryEditorProps {
  query: SearchQuery;
  onChange: (query: SearchQuery) => void;
}

export function QueryEditor({ query, onChange }: QueryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { combinator, conditions } = query;

  function setConditions(newConditions: SearchCondition[]): void {
    onChange({ combinator, conditions: newConditions.length > 0 ? newConditions : [BLANK_CONDITION] });
  }

  return (
    <>
      <SegmentedControl
        options={COMBINATORS.map((value) => ({ value, label: t(`search.combinators.${value}`) }))}
        value={combinator}
        onChange={(newCombinator) => onChange({ combinator: newCombinator, conditions })}
      />
      {conditions.map((condition, conditionIndex) => (
        <ConditionCard
          key={conditionIndex}
          condition={condition}
          position={conditionIndex + 1}
          onChange={(newCondition) =>
            setConditions(
              conditions.map((oldCondition, index) => (index === conditionIndex ? newCondition : oldCondition)),
            )
          }
          onRemove={() => setConditions(conditions.filter((_, index) => index !== conditionIndex))}
        />
      ))}
      <TextButton
        icon="add-circle-outline"
        align="flex-start"
        label={t('search.addCondition')}
        onPress={() => setConditions([...conditions, BLANK_CONDITION])}
      />
    </>
  );
}
