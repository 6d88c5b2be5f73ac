import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';

/** Goes below a contact's name. It renders nothing when `names` is empty. */
export function GroupBadges({ names }: { names: readonly string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.badges}>
      {names.map((name) => (
        <Badge key={name} label={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 } });
