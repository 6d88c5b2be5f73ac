import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageText } from '../../../domain/messages/template';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createStyleHook } from '../../../ui/theme/theme';

export function MessageBubble({ text: { subject, body } }: { text: MessageText }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {subject !== '' && <Text variant="title">{subject}</Text>}
      <Text selectable>{body}</Text>
    </View>
  );
}

interface MessagePreviewProps {
  avatar: ReactNode;
  name: string;
  text: MessageText;
}

/** A card row that shows a person and the text that they get. */
export function MessagePreview({ avatar, name, text }: MessagePreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {avatar}
      <View style={styles.content}>
        <Text variant="title">{name}</Text>
        <MessageBubble text={text} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  bubble: {
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: colors.fill,
  },
}));
