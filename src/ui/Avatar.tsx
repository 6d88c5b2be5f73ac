import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getInitials } from '../domain/names';
import { Icon, TintedCircle } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/colors';

interface AvatarProps {
  name: string;
  photoUri?: string;
  isCompany?: boolean;
  size?: number;
}

/** Returns the same tone for the same `text` on every device. */
export function getStableTone(text: string): Tone {
  const hash = Array.from(text).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521, 0);
  return TONES[hash % TONES.length] ?? 'primary';
}

/** The initials stay under the photo, so they show while it loads and when it cannot be decoded. */
export function Avatar({ name, photoUri, isCompany, size = 40 }: AvatarProps): ReactNode {
  const tone = getStableTone(name);
  const initials = isCompany ? '' : getInitials(name);
  return (
    <TintedCircle tone={tone} size={size}>
      {initials ? (
        <Text
          variant="title"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={isCompany ? 'business' : 'person'} size={size / 2} color={tone} />
      )}
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </TintedCircle>
  );
}
