import { compareWithAllowlist } from './allowlist';
import { findSourceViolations } from './checkBundledSources';
import { mergePermissions } from './mergePermissions';

const RELEASE_SOURCE_PATHS = ['/index.ts', '/src/platform/native/createNativeAdapters.ts'];

describe('findSourceViolations', () => {
  test.each(['/dev/fakes/crypto.ts', '/test/factories.ts', '/e2e/app.ts', '/bench/index.ts', '/src/phone.test.ts'])(
    'reports %s',
    (path) => {
      const violations = findSourceViolations('ios', [...RELEASE_SOURCE_PATHS, path]);

      expect(violations).toEqual([`ios: ${path} is development code`]);
    },
  );

  test('accepts a package that has a directory named dev', () => {
    expect(findSourceViolations('ios', [...RELEASE_SOURCE_PATHS, '/node_modules/expo/dev/index.js'])).toEqual([]);
  });

  test('reports a source map whose paths do not start at the project root', () => {
    const violations = findSourceViolations('ios', ['/home/app/dev/fakes/crypto.ts']);

    expect(violations).toEqual([expect.stringContaining('is missing')]);
  });
});

describe('mergePermissions', () => {
  const libraryPermission = { 'android:name': 'RECORD_AUDIO' };

  test('includes a permission that only a library declares', () => {
    expect(mergePermissions([], [libraryPermission])).toEqual(['RECORD_AUDIO']);
  });

  test('omits a permission that the app removes', () => {
    expect(mergePermissions([{ ...libraryPermission, 'tools:node': 'remove' }], [libraryPermission])).toEqual([]);
  });

  test('keeps the maxSdkVersion that the app declares', () => {
    const appPermission = { ...libraryPermission, 'android:maxSdkVersion': '28' };

    expect(mergePermissions([appPermission], [libraryPermission])).toEqual(['RECORD_AUDIO maxSdkVersion=28']);
  });
});

describe('compareWithAllowlist', () => {
  test('reports a value that is not allowed', () => {
    expect(compareWithAllowlist('Info.plist', ['A', 'B'], ['A'])).toEqual(['Info.plist: B is not in the allowlist']);
  });

  test('reports an allowed value that is absent', () => {
    expect(compareWithAllowlist('Info.plist', ['A'], ['A', 'B'])).toEqual(['Info.plist: B is missing']);
  });
});
