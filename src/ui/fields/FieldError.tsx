import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="error-outline" size={16} color="danger" />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
