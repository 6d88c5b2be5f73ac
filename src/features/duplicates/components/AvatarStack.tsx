import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '../../../components/ContactAvatar';
import type { ContactSummary } from '../../../domain/contact';
import { createStyleHook } from '../../../ui/theme/theme';

export const STACKED_AVATAR_COUNT = 2;
const OVERLAP_FRACTION = 0.25;

/** The overlapping avatars of the first `STACKED_AVATAR_COUNT` of `contacts`. */
export function AvatarStack({ contacts, size }: { contacts: readonly ContactSummary[]; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {contacts.slice(0, STACKED_AVATAR_COUNT).map((contact, index) => (
        <View
          key={index}
          style={[styles.ring, { borderRadius: size }, index > 0 && { marginLeft: -size * OVERLAP_FRACTION }]}
        >
          <ContactAvatar contact={contact} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, backgroundColor: colors.surface },
}));
