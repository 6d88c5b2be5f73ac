import { screen } from '@testing-library/react-native';
import { seedBook } from './factories';
import { createPresetDevice, renderApp } from './renderApp';

/**
 * With Metro's inline requires, a module is evaluated when one of its named exports is first read. A default import is
 * evaluated with the importing module, so read-excel-file is guarded through `readXlsx`.
 */
function mockDeferredModule(moduleName: string) {
  return new Proxy(
    {},
    {
      get(_, exportName) {
        if (exportName === '__esModule') return true;
        throw new Error(`${String(exportName)} of ${moduleName} was read during start-up`);
      },
    },
  );
}

jest.mock('../src/formats/spreadsheet/readXlsx', () => mockDeferredModule('readXlsx'));
jest.mock('pinyin-pro', () => mockDeferredModule('pinyin-pro'));
jest.mock('@exodus/bytes/encoding.js', () => mockDeferredModule('@exodus/bytes/encoding.js'));
jest.mock('@noble/curves/ed25519.js', () => mockDeferredModule('@noble/curves/ed25519.js'));
jest.mock('@noble/curves/utils.js', () => mockDeferredModule('@noble/curves/utils.js'));
jest.mock('@noble/hashes/hkdf.js', () => mockDeferredModule('@noble/hashes/hkdf.js'));
jest.mock('@noble/hashes/sha2.js', () => mockDeferredModule('@noble/hashes/sha2.js'));

test('shows the books without loading xlsx, pinyin, legacy-encoding or cryptography code', async () => {
  const device = await createPresetDevice();
  await seedBook(device, { name: 'Work' });

  await renderApp(device);

  expect(await screen.findByRole('button', { name: /^Work/ })).toBeOnTheScreen();
});
