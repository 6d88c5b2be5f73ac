import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import { PICKED_PHOTO_MAX_DIMENSION } from '../../../../domain/limits';
import type { PhotoSource } from '../../../../platform/images';
import { storePhoto } from '../../../../services/photos';
import { useServices } from '../../../../store/services';
import { IconCircle } from '../../../../ui/Icon';
import { useSheets, type SheetAction } from '../../../../ui/sheets/useSheets';
import { Text } from '../../../../ui/Text';
import { SPACING } from '../../../../ui/theme/metrics';
import { Touchable } from '../../../../ui/Touchable';
import { useAction } from '../../../../ui/useAction';
import type { ContactFormValues } from '../../services/contactForm';

const PHOTO_SIZE = 80;

export function PhotoField(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation, showActions } = useSheets();
  const { value: photoHash, onChange } = useController<ContactFormValues, 'photoHash'>({ name: 'photoHash' }).field;
  const label = t(photoHash ? 'editor.photo.change' : 'editor.photo.add');

  async function explainDeniedCamera(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'no-photography',
      tone: 'warning',
      title: t('editor.photo.deniedTitle'),
      message: t('editor.photo.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await services.system.openAppSettings();
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await services.images.pickPhoto(source);
    if (result.status === 'denied') await explainDeniedCamera();
    if (result.status !== 'picked') return;
    const { bytes } = await services.images.resizeImage(result.uri, PICKED_PHOTO_MAX_DIMENSION);
    onChange(await storePhoto(services, bytes));
  }

  const changePhoto = useAction(() => {
    const actions: SheetAction[] = [
      { label: t('editor.photo.library'), icon: 'photo-library', run: () => pickPhoto('library') },
      { label: t('editor.photo.camera'), icon: 'photo-camera', run: () => pickPhoto('camera') },
    ];
    if (photoHash)
      actions.push({ label: t('editor.photo.remove'), icon: 'delete', tone: 'danger', run: () => onChange(null) });
    return showActions({ title: label, actions });
  });

  return (
    <Touchable role="button" aria-label={label} onPress={() => changePhoto.run()} style={styles.photo}>
      {photoHash ? (
        <ContactAvatar contact={{ displayName: '', isCompany: false, photoHash }} size={PHOTO_SIZE} />
      ) : (
        <IconCircle name="add-a-photo" size={PHOTO_SIZE} />
      )}
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm } });
