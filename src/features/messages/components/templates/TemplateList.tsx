import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Channel, Template } from '../../../../domain/messages/template';
import { useAppNavigation } from '../../../../navigation/navigation';
import { Button } from '../../../../ui/Button';
import { CardList } from '../../../../ui/CardList';
import { EmptyState } from '../../../../ui/EmptyState';
import { useAction } from '../../../../ui/useAction';
import { useAddStarterTemplates } from '../../hooks/useAddStarterTemplates';
import { TemplateCard } from './TemplateCard';

/** Lists the templates of `channel`, or all of them when it is undefined. */
export function TemplateList({
  templates,
  channel,
}: {
  templates: Template[];
  channel: Channel | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addStarters = useAction(useAddStarterTemplates());
  const createButtonProps = {
    label: t('messages.empty.create'),
    onPress: (): void => navigation.navigate('TemplateEditor', { channel }),
  };

  if (templates.length === 0) {
    return (
      <EmptyState picture="forum" title={t('messages.empty.title')} message={t('messages.empty.message')}>
        <Button label={t('messages.empty.addStarters')} isBusy={addStarters.isRunning} onPress={addStarters.run} />
        <Button variant="tonal" {...createButtonProps} />
      </EmptyState>
    );
  }
  const shownTemplates = channel ? templates.filter((template) => template.channel === channel) : templates;
  if (channel && shownTemplates.length === 0) {
    return (
      <EmptyState
        picture="forum"
        title={t(`messages.empty.channelTitles.${channel}`)}
        message={t('messages.empty.message')}
      >
        <Button {...createButtonProps} />
      </EmptyState>
    );
  }
  return (
    <CardList
      variant="separate"
      items={shownTemplates}
      getKey={(template) => template.id}
      renderItem={(template) => <TemplateCard template={template} />}
    />
  );
}
