import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ALLOWED_ANDROID_PERMISSIONS, compareWithAllowlist } from './allowlist';
import { getDeclaredPermissions, readLibraryPermissions } from './libraryPermissions';
import { mergePermissions } from './mergePermissions';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Returns the violations of the generated project in `projectDirectory`. */
export async function checkAndroidProject(projectDirectory: string): Promise<string[]> {
  const sourceDirectory = join(projectDirectory, 'app/src/main');
  const manifest = await readAndroidManifestAsync(join(sourceDirectory, 'AndroidManifest.xml'));
  const permissions = mergePermissions(getDeclaredPermissions(manifest), await readLibraryPermissions());
  const violations = compareWithAllowlist('AndroidManifest.xml', permissions, ALLOWED_ANDROID_PERMISSIONS);

  const attributes = getMainApplicationOrThrow(manifest).$;
  if (attributes['android:allowBackup'] !== 'false') {
    violations.push('AndroidManifest.xml: allowBackup is not "false"');
  }
  const rulesResource = attributes['android:dataExtractionRules']?.replace('@', '');
  if (!rulesResource || !existsSync(join(sourceDirectory, 'res', `${rulesResource}.xml`))) {
    violations.push('AndroidManifest.xml: dataExtractionRules names no resource');
  }
  return violations;
}
