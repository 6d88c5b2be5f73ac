import type { ReactNode } from 'react';
import type { ContactSummary } from '../domain/contact';
import { getPhotoPath } from '../services/filePaths';
import { useServices } from '../store/services';
import { Avatar } from '../ui/Avatar';

interface ContactAvatarProps {
  contact: Pick<ContactSummary, 'displayName' | 'isCompany' | 'photoHash'>;
  size?: number;
}

export function ContactAvatar({ contact: { displayName, isCompany, photoHash }, size }: ContactAvatarProps): ReactNode {
  const { files } = useServices();
  const photoUri = photoHash ? files.getUri(getPhotoPath(photoHash)) : undefined;
  return <Avatar name={displayName} isCompany={isCompany} photoUri={photoUri} size={size} />;
}
