import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpoCli } from '../expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;
/** Its absence means that the map's paths have another form, which the pattern above would not match. */
const REQUIRED_SOURCE_PATH = '/src/platform/native/createNativeAdapters.ts';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** `sourcePaths` start at the project root, as in a source map. */
export function findSourceViolations(bundleName: string, sourcePaths: string[]): string[] {
  if (!sourcePaths.includes(REQUIRED_SOURCE_PATH)) return [`${bundleName}: ${REQUIRED_SOURCE_PATH} is missing`];
  return sourcePaths
    .filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))
    .map((path) => `${bundleName}: ${path} is development code`);
}

/** Exports both Hermes bundles to `outputDirectory` and returns their violations. */
export function checkBundledSources(outputDirectory: string): string[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCli(['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
  const metadata: ExportMetadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.flatMap((platform) => {
    const sourceMapPath = join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return findSourceViolations(`${platform} bundle`, sourceMap.sources);
  });
}
