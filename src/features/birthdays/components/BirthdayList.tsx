import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRemainingDays } from '../../../components/birthdays/formatBirthdays';
import type { UpcomingBirthday } from '../../../domain/reminders/birthdayPeople';
import { formatMonth } from '../../../i18n/formatDates';
import { CardSegment } from '../../../ui/Card';
import { useContentBottomPadding } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { READABLE_COLUMN, SPACING } from '../../../ui/theme/metrics';
import { BirthdayRow } from './BirthdayRow';
import { ReminderControls } from './ReminderControls';

export type BirthdayRange = 'upcoming' | 'year';

function getSectionTitle({ remainingDayCount, nextBirthdayTime }: UpcomingBirthday, range: BirthdayRange): string {
  return range === 'year'
    ? formatMonth(new Date(nextBirthdayTime).getMonth() + 1)
    : formatRemainingDays(remainingDayCount);
}

/** One card for each day of the next 30, or for each month of the year. */
export function BirthdayList({ birthdays, range }: { birthdays: UpcomingBirthday[]; range: BirthdayRange }): ReactNode {
  const paddingBottom = useContentBottomPadding();

  function isInSection(index: number, title: string): boolean {
    const birthday = birthdays[index];
    return birthday !== undefined && getSectionTitle(birthday, range) === title;
  }

  function renderBirthday({ item, index }: ListRenderItemInfo<UpcomingBirthday>): ReactElement {
    const title = getSectionTitle(item, range);
    const isFirst = !isInSection(index - 1, title);
    const segment = (
      <CardSegment isFirst={isFirst} isLast={!isInSection(index + 1, title)}>
        <BirthdayRow birthday={item} />
      </CardSegment>
    );
    return (
      <View style={[styles.column, isFirst && styles.sectionStart]}>
        {isFirst ? <Section title={title}>{segment}</Section> : segment}
      </View>
    );
  }

  return (
    <FlashList
      data={birthdays}
      keyExtractor={(birthday) => birthday.id}
      renderItem={renderBirthday}
      ListHeaderComponent={
        <View style={[styles.column, styles.sectionStart]}>
          <ReminderControls />
        </View>
      }
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, gap: SPACING.md },
  sectionStart: { paddingTop: SPACING.md },
});
