import { listVisibleCards, phone } from './simulatedPhone';

/** Stands in for the Android reader of `expo-contacts/legacy`, which returns event rows as they are stored. */
export async function getContactsAsync({ id: ids }: { id?: string | string[] }) {
  if (typeof ids === 'string') throw new Error("Cannot cast 'String' for field 'id' ('List<String>?')");
  const cards = phone.isLegacyQueryFailing ? [] : listVisibleCards().filter(([id]) => !ids || ids.includes(id));
  const data = cards.map(([id, { dates = [] }]) => ({
    id,
    ...(dates.length > 0 && { rawDates: dates.map(({ label, text }) => ({ type: label, value: text })) }),
  }));
  return { data };
}
