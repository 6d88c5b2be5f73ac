import { screen, waitFor } from '@testing-library/react-native';
import { seedBook } from './factories';
import { createPresetDevice, renderApp } from './renderApp';
import { pressControl } from './userActions';

const CONTACTS = [
  { firstName: 'Ann', groups: ['Team'] },
  { firstName: 'Bo', isFavorite: true },
  { firstName: 'Émile' },
  { firstName: '伟', lastName: '张', groups: ['Team'] },
];

export async function openList() {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: CONTACTS });
  const otherBook = await seedBook(device, { name: 'Club', contacts: [{ firstName: 'Clara' }] });
  await renderApp(device);
  await pressControl(/^Work, /);
  await screen.findByText('Ann');
  return { device, book, otherBook };
}

export function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

export function expectListedNames(expectedNames: string[]) {
  return waitFor(() => expect(listTexts(/^(Ann|Bo|Clara|Émile|张伟)$/)).toEqual(expectedNames));
}
