import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import appConfig from '../../../app.config';
import { ALLOWED_IOS_ENTITLEMENTS, ALLOWED_IOS_USAGE_KEYS, compareWithAllowlist } from './allowlist';

/** The Info.plist keys that ask for access, run the app in the background, or expose its files. */
const CAPABILITY_KEY_PATTERN = /UsageDescription|^UIBackgroundModes$|^UIFileSharingEnabled$/;

async function readPlistKeys(path: string): Promise<string[]> {
  const { plist } = (await XML.readXMLAsync({ path })) as { plist: { dict: [{ key?: string[] }] } };
  return plist.dict[0].key ?? [];
}

function checkTranslatedKeys(appDirectory: string, language: string): string[] {
  const path = `Supporting/${language}.lproj/InfoPlist.strings`;
  const translatedKeys = readFileSync(join(appDirectory, path), 'utf8').match(/^\w+(?= =)/gm) ?? [];
  return compareWithAllowlist(path, translatedKeys, ALLOWED_IOS_USAGE_KEYS);
}

/** Returns the violations of the generated project in `projectDirectory`. */
export async function checkIosProject(projectDirectory: string): Promise<string[]> {
  const appDirectory = join(projectDirectory, appConfig.name);
  const entitlementsFileName = `${appConfig.name}.entitlements`;
  const infoKeys = await readPlistKeys(join(appDirectory, 'Info.plist'));
  const capabilityKeys = infoKeys.filter((key) => CAPABILITY_KEY_PATTERN.test(key));
  const entitlements = await readPlistKeys(join(appDirectory, entitlementsFileName));
  return [
    ...compareWithAllowlist('Info.plist', capabilityKeys, ALLOWED_IOS_USAGE_KEYS),
    ...compareWithAllowlist(entitlementsFileName, entitlements, ALLOWED_IOS_ENTITLEMENTS),
    ...Object.keys(appConfig.locales ?? {}).flatMap((language) => checkTranslatedKeys(appDirectory, language)),
  ];
}
