import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportContacts } from '../../../../components/fileExport/useExportContacts';
import type { PackageRequest } from '../../../../domain/transferPackage';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';

export function SendAsFileButton({ request: { scope, ...options } }: { request: PackageRequest }): ReactNode {
  const { t } = useTranslation();
  const exportContacts = useExportContacts();
  const sendAsFile = useAction(() => exportContacts(scope, options));
  return <TextButton label={t('transfer.send.asFile')} onPress={sendAsFile.run} />;
}
