import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ContactScope } from '../../domain/book';
import type { Contact } from '../../domain/contact';
import { getDisplayName } from '../../domain/names';
import { formatDisplayName } from '../../i18n/formatValues';
import { writeExportFiles } from '../../services/exportContacts';
import { useServices } from '../../store/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { LIGHT_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { useAction } from '../../ui/useAction';
import { createQrPath, createQrPayload } from './qrCode';

/** Dark on white in both color schemes, because some cameras cannot read an inverted code. */
function QrCodeImage({ text, label }: { text: string; label: string }): ReactNode {
  const styles = useStyles();
  const { pathData, sideLength } = useMemo(() => createQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={pathData} fill={LIGHT_COLORS.text} />
      </Svg>
    </View>
  );
}

export function ContactQrSheet({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const name = formatDisplayName(getDisplayName(contact));
  const payload = createQrPayload(contact);
  const shareVcard = useAction(async () => {
    const scope: ContactScope = { kind: 'selection', bookId: contact.bookId, contactIds: [contact.id] };
    const files = await writeExportFiles(services, scope, 'vcf', { includeNotes: false });
    for (const file of files) await services.documents.shareFile(file);
  });

  return (
    <>
      <Text role="heading" variant="sheetTitle" align="center">
        {name}
      </Text>
      {payload ? (
        <>
          <QrCodeImage text={payload.text} label={t('fileExport.qrCode.label', { name })} />
          <Text variant="secondary" color="textSecondary" align="center">
            {t(payload.isShortened ? 'fileExport.qrCode.shortened' : 'fileExport.qrCode.hint')}
          </Text>
        </>
      ) : (
        <Banner tone="warning" message={t('fileExport.qrCode.tooLong')} />
      )}
      <View style={styles.share}>
        <Button
          variant="tonal"
          icon="ios-share"
          label={t('contacts.detail.share')}
          isBusy={shareVcard.isRunning}
          onPress={shareVcard.run}
        />
        <Text variant="badge" color="textSecondary" align="center">
          {t('fileExport.qrCode.fileHint')}
        </Text>
      </View>
    </>
  );
}

const CODE_SIZE = 280;

const useStyles = createStyleHook((colors) => ({
  code: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: LIGHT_COLORS.surface,
  },
  share: { gap: SPACING.sm },
}));
