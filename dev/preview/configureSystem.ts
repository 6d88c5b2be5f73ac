import { hasParameterValue, type PreviewDevice } from './previewDevice';

const OWNER_NAMES = ['Ann', 'Bo', 'Clara', 'Dev'];

export function configureSystem({ adapters: { system }, parameters, deviceNumber }: PreviewDevice): void {
  const locale = new Intl.Locale(parameters.get('locale') ?? Intl.DateTimeFormat().resolvedOptions().locale);
  system.locale = { languageTag: locale.baseName, regionCode: locale.maximize().region ?? null };
  system.deviceName = `${OWNER_NAMES[(deviceNumber - 1) % OWNER_NAMES.length]}’s phone`;
}

/** Applies `?fail=`. It runs last, so that the sample data is installed first. */
export function configureFailures({ adapters, parameters }: PreviewDevice): void {
  if (hasParameterValue(parameters, 'fail', 'disk')) adapters.files.setFreeByteCount(0);
  if (hasParameterValue(parameters, 'fail', 'startup')) {
    adapters.openSqlDatabase = () => Promise.reject(new Error('The URL parameter fail=startup is set'));
  }
}
