import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YEAR_DAY_COUNT } from '../../../domain/reminders/birthdayDates';
import { showTab, useAppNavigation } from '../../../navigation/navigation';
import { UPCOMING_DAY_COUNT, useUpcomingBirthdays } from '../../../store/birthdays';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { BirthdayList, type BirthdayRange } from '../components/BirthdayList';

const RANGES: readonly BirthdayRange[] = ['upcoming', 'year'];

export function BirthdaysScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [range, setRange] = useState<BirthdayRange>('upcoming');
  const birthdaysQuery = useUpcomingBirthdays(range === 'year' ? YEAR_DAY_COUNT : UPCOMING_DAY_COUNT);

  const header = (
    <StackHeader title={t('birthdays.title')}>
      <SegmentedControl
        options={RANGES.map((value) => ({ value, label: t(`birthdays.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </StackHeader>
  );
  const emptyState = (
    <EmptyState
      picture="cake"
      tone="purple"
      title={t(`birthdays.empty.${range}.title`)}
      message={t(`birthdays.empty.${range}.message`)}
    >
      {range === 'upcoming' ? (
        <Button label={t('birthdays.empty.showYear')} onPress={() => setRange('year')} />
      ) : (
        <Button label={t('birthdays.empty.openContacts')} onPress={() => showTab(navigation, 'Contacts')} />
      )}
    </EmptyState>
  );
  return (
    <Screen header={header}>
      <QueryView query={birthdaysQuery}>
        {(birthdays) =>
          birthdays.length === 0 ? emptyState : <BirthdayList key={range} birthdays={birthdays} range={range} />
        }
      </QueryView>
    </Screen>
  );
}
