import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runExpoCli } from '../expoCli';

const PREBUILD_INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Generates `ios` and `android` in a copy of the project, because prebuild also rewrites package.json. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const path of PREBUILD_INPUT_PATHS) cpSync(path, join(outputDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpoCli(['prebuild', '--no-install'], outputDirectory);
}
