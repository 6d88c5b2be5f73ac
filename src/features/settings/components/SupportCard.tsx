import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';

export function SupportCard(): ReactNode {
  const { t } = useTranslation();
  const { composers, system } = useServices();
  const navigation = useAppNavigation();
  const { showErrorToast } = useToasts();
  const { feedbackAddress, appVersion: version } = system;

  const sendFeedback = useAction((address: string) =>
    composers
      .composeMail({ recipients: [address], subject: t('settings.feedbackSubject', { version }), body: '' })
      .catch(() => showErrorToast(t('settings.noMailApp', { address }))),
  );

  return (
    <Card>
      {feedbackAddress !== null && (
        <Row
          leading={<IconCircle name="email" tone="purple" />}
          title={t('settings.feedback')}
          subtitle={feedbackAddress}
          hasChevron
          onPress={() => sendFeedback.run(feedbackAddress)}
        />
      )}
      <Row
        leading={<IconCircle name="info" />}
        title={t('settings.about')}
        subtitle={t('settings.version', { version })}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
