/** The attributes of a `uses-permission` element. */
export interface PermissionAttributes {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'android:usesPermissionFlags'?: string;
  'tools:node'?: string;
}

function formatPermission(attributes: PermissionAttributes): string {
  const qualifiers = (['maxSdkVersion', 'usesPermissionFlags'] as const).flatMap((key) => {
    const value = attributes[`android:${key}`];
    return value ? [`${key}=${value}`] : [];
  });
  return [attributes['android:name'], ...qualifiers].join(' ');
}

/** Approximates Gradle's manifest merger: the app's declaration or removal of a permission overrides a library's. */
export function mergePermissions(
  appPermissions: PermissionAttributes[],
  libraryPermissions: PermissionAttributes[],
): string[] {
  const appPermissionNames = new Set(appPermissions.map((permission) => permission['android:name']));
  const mergedPermissions = [
    ...appPermissions,
    ...libraryPermissions.filter((permission) => !appPermissionNames.has(permission['android:name'])),
  ].filter((permission) => permission['tools:node'] !== 'remove');
  return [...new Set(mergedPermissions.map(formatPermission))];
}
