import type { ReactNode } from 'react';
import { getStableTone } from '../../ui/Avatar';
import { IconCircle } from '../../ui/Icon';

export function GroupAvatar({ name }: { name: string }): ReactNode {
  return <IconCircle name="groups" tone={getStableTone(name)} />;
}
