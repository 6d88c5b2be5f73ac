import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { expectListedNames, listTexts, openList } from '../../../../../test/contactListScreen';
import { buildContacts, seedBook } from '../../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../../test/renderApp';
import { fillField, performAndFlush, pressControl } from '../../../../../test/userActions';
import * as contactLists from '../../../../database/contactLists';

function scrollList(offset: number) {
  const scrollView = within(screen.UNSAFE_getAllByType(FlashList).at(-1)!).UNSAFE_getByType(ScrollView);
  const nativeEvent = { contentOffset: { x: 0, y: offset } };
  return performAndFlush(() => fireEvent.scroll(scrollView, { nativeEvent }));
}

describe('long list', () => {
  const ROW_HEIGHT = 50;

  async function openLongList() {
    const device = await createPresetDevice();
    await seedBook(device, { contacts: [...buildContacts(900), ...buildContacts(900, { firstName: 'Zoe' })] });
    await renderApp(device);
    await pressControl(/^Work, /);
    await screen.findByText('Person 001');
    await performAndFlush(() => undefined);
  }

  test('a recycled row shows the contact of its new position', async () => {
    await openLongList();

    await scrollList(500 * ROW_HEIGHT);

    expect(await screen.findByText('Person 505')).toBeOnTheScreen();
  });

  test('offers Retry when the section counts cannot be read', async () => {
    const device = await createPresetDevice();
    await seedBook(device, { contacts: buildContacts(101) });
    await renderApp(device);
    jest.spyOn(contactLists, 'listContactSections').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl(/^Work, /);

    await pressControl('Retry');

    expect(await screen.findByText('Person 001')).toBeOnTheScreen();
  });

  test('scrolls past the items that were laid out at first', async () => {
    await openLongList();

    await scrollList(950 * ROW_HEIGHT);
    await scrollList(1780 * ROW_HEIGHT);

    expect(await screen.findByText('Zoe 900')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('puts contacts under their letters, by pinyin and without accents', async () => {
    await openList();

    expect(listTexts(/^([B-Z]|Bo|Émile|张伟)$/)).toEqual(['B', 'Bo', 'E', 'Émile', 'Z', '张伟']);
  });

  test('the quick filter finds a Chinese name by its initials', async () => {
    await openList();

    await fillField('Search', 'zw');

    await expectListedNames(['张伟']);
  });

  test('offers to clear a filter without matches', async () => {
    await openList();
    await fillField('Search', 'qqq');

    await pressControl('Show all contacts');

    await expectListedNames(['Ann', 'Bo', 'Émile', '张伟']);
  });

  test.each([
    ['Team', ['Ann', '张伟']],
    ['Favorites', ['Bo']],
  ])('the chip %s filters the list', async (chipLabel, expectedNames) => {
    await openList();

    await pressControl(chipLabel, 'radio');

    await expectListedNames(expectedNames);
  });

  test('switches to another book', async () => {
    await openList();

    await pressControl(/^Switch book/);
    await pressControl(/^Club/, 'radio');

    await expectListedNames(['Clara']);
  });
});
