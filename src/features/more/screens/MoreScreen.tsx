import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/navigation';
import { useActiveBook } from '../../../store/books';
import { Card } from '../../../ui/Card';
import { TabHeader } from '../../../ui/headers/TabHeader';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { StorageCard } from '../components/StorageCard';
import { ToolTiles } from '../components/ToolTiles';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const book = useActiveBook().data;
  const subtitle = book ? t('more.subtitle', { name: book.name }) : t('more.subtitleWithoutBook');
  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} subtitle={subtitle} />}>
      <ScrollBody>
        {book && <ToolTiles book={book} />}
        <StorageCard />
        <Card>
          <Row
            leading={<IconCircle name="settings" />}
            title={t('settings.title')}
            subtitle={t('more.settingsCaption')}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
