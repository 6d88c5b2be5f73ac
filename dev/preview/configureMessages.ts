import { addStarterTemplates } from '../../src/features/messages/services/templateActions';
import { i18n, resolveLanguageTag } from '../../src/i18n';
import { createServiceContext } from '../../src/services/context';
import { hasParameterValue, type PreviewDevice } from './previewDevice';

/** Applies `?off=sms,mail`, and adds the starter templates to the sample data. */
export async function configureMessages({ adapters, parameters, needsSampleData }: PreviewDevice): Promise<void> {
  adapters.composers.isSmsAvailable = !hasParameterValue(parameters, 'off', 'sms');
  adapters.composers.isMailAvailable = !hasParameterValue(parameters, 'off', 'mail');
  if (!needsSampleData) return;
  await i18n.changeLanguage(resolveLanguageTag('system', adapters.system.getLocale()));
  await addStarterTemplates(await createServiceContext(adapters));
}
