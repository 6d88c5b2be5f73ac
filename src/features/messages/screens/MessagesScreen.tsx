import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANNELS, type Channel } from '../../../domain/messages/template';
import { useAppNavigation } from '../../../navigation/navigation';
import { useTemplates } from '../../../store/messages';
import { Chip, ChipBar } from '../../../ui/Chip';
import { TabHeader } from '../../../ui/headers/TabHeader';
import { IconButton } from '../../../ui/IconButton';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { TemplateList } from '../components/templates/TemplateList';
import { UnfinishedSendCard } from '../components/UnfinishedSendCard';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templatesQuery = useTemplates();
  const [channel, setChannel] = useState<Channel>();
  const subtitle = templatesQuery.data
    ? t('messages.templateCount', { count: templatesQuery.data.length })
    : t('common.loading');

  const actions = (
    <>
      <IconButton
        variant="round"
        color="accent"
        icon="send"
        label={t('messages.flow.title')}
        onPress={() => navigation.navigate('BulkSend', {})}
      />
      <IconButton
        variant="round"
        color="accent"
        icon="add"
        label={t('messages.editor.newTitle')}
        onPress={() => navigation.navigate('TemplateEditor', { channel })}
      />
    </>
  );
  const header = (
    <TabHeader title={t('common.tabs.Messages')} subtitle={subtitle} actions={actions}>
      <ChipBar>
        <Chip label={t('common.all')} isSelected={!channel} onPress={() => setChannel(undefined)} />
        {CHANNELS.map((value) => (
          <Chip
            key={value}
            label={t(`messages.channels.${value}`)}
            isSelected={value === channel}
            onPress={() => setChannel(value)}
          />
        ))}
      </ChipBar>
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <UnfinishedSendCard />
      <QueryView query={templatesQuery}>
        {(templates) => <TemplateList templates={templates} channel={channel} />}
      </QueryView>
    </Screen>
  );
}
