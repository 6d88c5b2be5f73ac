import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { LAUNCHER_BADGE_PERMISSIONS } from '../../../plugins/withMinimalAndroidPermissions';
import type { PermissionAttributes } from './mergePermissions';

/** Gradle downloads these libraries, so their manifests cannot be read from node_modules. */
const MAVEN_LIBRARY_PERMISSIONS = {
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'com.polidea.rxandroidble2:rxandroidble': [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ],
  'me.leolin:ShortcutBadger': LAUNCHER_BADGE_PERMISSIONS,
};

interface AutolinkingOutput {
  resolve: { modules: { projects: { sourceDir: string }[] }[] };
  'react-native-config': { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> };
}

function runAutolinking<TCommand extends keyof AutolinkingOutput>(command: TCommand): AutolinkingOutput[TCommand] {
  const cliArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function findLibraryManifestPaths(): string[] {
  const projects = [
    ...runAutolinking('resolve').modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ];
  // A library that has AndroidManifestNew.xml builds with it from version 7.3 of the Android Gradle plugin.
  return projects.flatMap(
    ({ sourceDir }) =>
      ['AndroidManifestNew.xml', 'AndroidManifest.xml']
        .map((fileName) => join(sourceDir, 'src/main', fileName))
        .find(existsSync) ?? [],
  );
}

export function getDeclaredPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): PermissionAttributes[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(({ $ }) => $);
}

/** Returns the permissions that the linked libraries would merge into the app's manifest. */
export async function readLibraryPermissions(): Promise<PermissionAttributes[]> {
  const manifests = await Promise.all(findLibraryManifestPaths().map((path) => XML.readXMLAsync({ path })));
  const mavenPermissionNames = Object.values(MAVEN_LIBRARY_PERMISSIONS).flat();
  return [
    ...(manifests as AndroidConfig.Manifest.AndroidManifest[]).flatMap(getDeclaredPermissions),
    ...mavenPermissionNames.map((name) => ({ 'android:name': name })),
  ];
}
