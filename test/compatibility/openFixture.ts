import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createNodeSqlDatabase } from '../../dev/fakes/nodeDevice';
import { createServiceContext } from '../../src/services/context';
import { sweepFiles } from '../../src/services/sweepFiles';

/**
 * `fixtures/version<N>` holds what the app wrote at schema version N: a database dump, the files that its rows refer
 * to, and an export. A fixture of a released version never changes. A new version gets a new directory.
 */
function getFixturePath(schemaVersion: number, path: string) {
  return join(__dirname, 'fixtures', `version${schemaVersion}`, path);
}

export function readFixtureFile(schemaVersion: number, path: string) {
  return readFileSync(getFixturePath(schemaVersion, path));
}

/** Starts the current app, with its migrations and its file sweep, on the data of `schemaVersion`. */
export async function openFixture(schemaVersion: number) {
  const connection = await createNodeSqlDatabase();
  await connection.executeScript(readFixtureFile(schemaVersion, 'database.sql').toString());
  const adapters = createFakeAdapters('ios', connection);
  for (const directory of ['documents', 'photos']) {
    for (const fileName of readdirSync(getFixturePath(schemaVersion, directory))) {
      const path = `${directory}/${fileName}`;
      await adapters.files.writeBytes(path, readFixtureFile(schemaVersion, path));
    }
  }
  const device = await createServiceContext(adapters);
  await sweepFiles(device);
  return device;
}
