import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';
import type { UpcomingBirthday } from '../domain/reminders/birthdayPeople';
import type { ReminderSettings } from '../domain/reminders/reminderSettings';
import { listUpcomingBirthdays } from '../services/birthdays';
import { readReminderSettings } from '../services/reminderSettings';
import { useDatabaseQuery } from './queries';
import { useServices } from './services';

export const UPCOMING_DAY_COUNT = 30;

/** Returns the start of the current day. It changes at midnight, or on a later return to the foreground. */
function useDayStartTime(): number {
  const { system } = useServices();
  const [sampledTime, setSampledTime] = useState(() => system.getCurrentTime());

  useEffect(() => {
    const sampleTime = (): void => setSampledTime(system.getCurrentTime());
    const timer = setTimeout(sampleTime, startOfDay(addDays(sampledTime, 1)).getTime() - sampledTime);
    const unsubscribe = system.onForeground(sampleTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [system, sampledTime]);

  return startOfDay(sampledTime).getTime();
}

/** The birthdays of today and the next `dayCount` days in all books, nearest first. A person in two books is listed once. */
export function useUpcomingBirthdays(dayCount = UPCOMING_DAY_COUNT): UseQueryResult<UpcomingBirthday[]> {
  return useDatabaseQuery(
    ['upcomingBirthdays', useDayStartTime(), dayCount],
    (context, options) => listUpcomingBirthdays(context, dayCount, options),
    { structuralSharing: false },
  );
}

/** The settings are flags, so no commit refreshes them: call `refetch` after a change. */
export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  const services = useServices();
  return useQuery({ queryKey: ['reminderSettings'], queryFn: () => readReminderSettings(services) });
}
