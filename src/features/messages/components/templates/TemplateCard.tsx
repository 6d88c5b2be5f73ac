import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../../domain/messages/template';
import { collapseWhitespace, joinNonEmpty } from '../../../../domain/text';
import { useAppNavigation } from '../../../../navigation/navigation';
import { Card } from '../../../../ui/Card';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Row';
import { Text } from '../../../../ui/Text';
import { TextButton } from '../../../../ui/TextButton';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../../ui/theme/metrics';
import { useAction } from '../../../../ui/useAction';
import { useTemplateMenu } from '../../hooks/useTemplateMenu';
import { ChannelIcon } from '../ChannelIcon';

export function TemplateCard({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useAction(useTemplateMenu(template));
  const { id: templateId, channel, title, subject, body } = template;
  return (
    <Card>
      <Row
        leading={<ChannelIcon channel={channel} />}
        title={title}
        subtitle={collapseWhitespace(body)}
        maxLineCount={2}
        action={<IconButton icon="more-vert" label={t('common.actionsFor', { name: title })} onPress={showMenu.run} />}
        onPress={() => navigation.navigate('TemplateEditor', { templateId })}
        onLongPress={() => showMenu.run()}
      />
      <View style={styles.footer}>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.details}
        >
          {joinNonEmpty([t(`messages.channels.${channel}`), subject], ' • ')}
        </Text>
        <TextButton
          icon="send"
          label={t('messages.send')}
          accessibilityLabel={t('messages.sendTemplate', { title })}
          onPress={() => navigation.navigate('BulkSend', { templateId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  details: { flex: 1 },
});
