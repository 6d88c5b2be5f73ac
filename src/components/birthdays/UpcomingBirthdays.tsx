import type { ReactNode } from 'react';

export function UpcomingBirthdays(): ReactNode {
  return null;
}
