import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRequestContactAccess } from '../../../store/deviceContacts';
import { ShelfMark } from '../../../ui/BookCover';
import { Button } from '../../../ui/Button';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';

const BENEFITS = [
  { name: 'books', icon: 'collections-bookmark', tone: 'indigo' },
  { name: 'transfer', icon: 'swap-horiz', tone: 'primary' },
  { name: 'safety', icon: 'history', tone: 'warning' },
] as const;

/** The first screen of a new install. It says why the app wants the contacts before the system asks. */
export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const requestAccess = useAction(useRequestContactAccess());
  return (
    <Screen header={null}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.heading}>
          <ShelfMark />
          <Text role="heading" variant="screenTitle" align="center" style={styles.title}>
            {t('books.welcome.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('books.welcome.message')}
          </Text>
        </View>
        <View>
          {BENEFITS.map(({ name, icon, tone }) => (
            <Row
              key={name}
              leading={<IconCircle name={icon} tone={tone} />}
              title={t(`books.welcome.${name}.title`)}
              subtitle={t(`books.welcome.${name}.message`)}
            />
          ))}
        </View>
      </ScrollView>
      <View style={[styles.column, styles.action]}>
        <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('books.welcome.permission')}
        </Text>
        <Button label={t('common.continue')} isBusy={requestAccess.isRunning} onPress={requestAccess.run} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.xxl },
  heading: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.xl },
  action: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
