import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceName } from '../../../components/pickers/useDeviceName';
import { updateSettings } from '../../../services/settings';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction } from '../../../ui/useAction';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'zh'] as const;

export function GeneralCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { chooseOption } = useSheets();
  const { deviceName, editDeviceName } = useDeviceName();

  const changeAppearance = useAction(async () => {
    const options = APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }));
    const appearance = await chooseOption({
      title: t('settings.appearance'),
      options,
      selectedValue: settings.appearance,
    });
    if (appearance) await updateSettings(services, { appearance });
  });

  const changeLanguage = useAction(async () => {
    const options = LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }));
    const language = await chooseOption({ title: t('settings.language'), options, selectedValue: settings.language });
    if (language) await updateSettings(services, { language });
  });

  return (
    <Card>
      <Row
        leading={<IconCircle name="smartphone" />}
        title={t('common.deviceName.title')}
        subtitle={deviceName}
        hasChevron
        onPress={editDeviceName}
      />
      <Row
        leading={<IconCircle name="dark-mode" tone="indigo" />}
        title={t('settings.appearance')}
        subtitle={t(`settings.appearances.${settings.appearance}`)}
        hasChevron
        onPress={changeAppearance.run}
      />
      <Row
        leading={<IconCircle name="translate" tone="success" />}
        title={t('settings.language')}
        subtitle={t(`settings.languages.${settings.language}`)}
        hasChevron
        onPress={changeLanguage.run}
      />
    </Card>
  );
}
