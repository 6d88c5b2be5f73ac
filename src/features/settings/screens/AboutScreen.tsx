import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../store/services';
import { ShelfMark } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';

const PRIVACY_TOPICS = [
  { name: 'storage', icon: 'cloud-off', tone: 'primary' },
  { name: 'transfer', icon: 'lock', tone: 'success' },
  { name: 'system', icon: 'sync', tone: 'warning' },
  { name: 'backups', icon: 'ios-share', tone: 'indigo' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen header={<StackHeader title={t('settings.about')} />}>
      <ScrollBody>
        <View style={styles.identity}>
          <ShelfMark coverWidth={56} />
          <Text variant="screenTitle" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('settings.version', { version: system.appVersion })}
          </Text>
        </View>
        <Section title={t('settings.privacy')}>
          <Card>
            {PRIVACY_TOPICS.map(({ name, icon, tone }) => (
              <Row
                key={name}
                leading={<IconCircle name={icon} tone={tone} />}
                title={t(`settings.privacyTopics.${name}.title`)}
                subtitle={t(`settings.privacyTopics.${name}.text`)}
              />
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.lg },
  name: { marginTop: SPACING.lg },
});
