import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './bundleCheck/checkAndroidProject';
import { checkBundledSources } from './bundleCheck/checkBundledSources';
import { checkIosProject } from './bundleCheck/checkIosProject';
import { generateNativeProjects } from './bundleCheck/generateNativeProjects';

async function findViolations(temporaryDirectory: string): Promise<string[]> {
  const projectDirectory = join(temporaryDirectory, 'project');
  generateNativeProjects(projectDirectory);
  return [
    ...(await checkAndroidProject(join(projectDirectory, 'android'))),
    ...(await checkIosProject(join(projectDirectory, 'ios'))),
    ...checkBundledSources(join(temporaryDirectory, 'export')),
  ];
}

async function checkBundle(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'cardshelf-bundle-'));
  try {
    const violations = await findViolations(temporaryDirectory);
    for (const violation of violations) console.error(violation);
    if (violations.length > 0) process.exitCode = 1;
    else console.log('The bundles hold only release code, and the native projects match the allowlist.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkBundle();
