import { useTranslation } from 'react-i18next';
import { MAX_DEVICE_NAME_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { updateSettings } from '../../services/settings';
import { useServices } from '../../store/services';
import { useSettings } from '../../store/settings';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from '../../ui/useAction';
import { validateName } from './nameValidation';

/** Returns the name that a transfer peer sees, and a function that lets the user change it. */
export function useDeviceName(): { deviceName: string; editDeviceName: () => void } {
  const { t } = useTranslation();
  const services = useServices();
  const { promptText } = useSheets();
  const deviceName = useSettings().deviceName || truncateText(services.system.deviceName, MAX_DEVICE_NAME_LENGTH);
  const editName = useAction(() =>
    promptText({
      title: t('common.deviceName.title'),
      message: t('common.deviceName.message'),
      label: t('common.deviceName.title'),
      confirmLabel: t('common.save'),
      initialText: deviceName,
      validate: (name) => validateName(name, MAX_DEVICE_NAME_LENGTH),
      onSubmit: (name) => updateSettings(services, { deviceName: name }),
    }),
  );
  return { deviceName, editDeviceName: editName.run };
}
