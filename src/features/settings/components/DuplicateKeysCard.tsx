import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DUPLICATE_KEYS, type DuplicateKey } from '../../../domain/settings';
import { updateSettings } from '../../../services/settings';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { Card } from '../../../ui/Card';
import { IconCircle, type IconName } from '../../../ui/Icon';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useAction } from '../../../ui/useAction';

const ICON_BY_KEY: Record<DuplicateKey, IconName> = { name: 'person', phone: 'call', email: 'email' };

export function DuplicateKeysCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { duplicateKeys } = useSettings();
  const setKey = useAction((changedKey: DuplicateKey, isOn: boolean) =>
    updateSettings(services, {
      duplicateKeys: DUPLICATE_KEYS.filter((key) => (key === changedKey ? isOn : duplicateKeys.includes(key))),
    }),
  );
  return (
    <Card>
      {DUPLICATE_KEYS.map((key) => {
        const isOn = duplicateKeys.includes(key);
        const isLastKey = isOn && duplicateKeys.length === 1;
        return (
          <SwitchRow
            key={key}
            leading={<IconCircle name={ICON_BY_KEY[key]} tone="warning" />}
            title={t(`duplicates.reasons.${key}`)}
            subtitle={isLastKey ? t('settings.lastDuplicateKey') : undefined}
            isOn={isOn}
            isDisabled={isLastKey}
            onChange={(isNowOn) => setKey.run(key, isNowOn)}
          />
        );
      })}
    </Card>
  );
}
