import { screen } from '@testing-library/react-native';
import { expectListedNames, openList } from '../../../../../test/contactListScreen';
import { listStoredContacts, listStoredNames } from '../../../../../test/factories';
import { fillField, longPressControl, performAndFlush, pressControl } from '../../../../../test/userActions';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import { listGroups } from '../../../../database/groups';

// Each render of a row renders its avatar, so the calls of this mock count row renders.
jest.mock('../../../../components/ContactAvatar', () => ({ ContactAvatar: jest.fn(() => null) }));

async function selectAnnAndBo() {
  const fixture = await openList();
  await longPressControl('Ann');
  await pressControl(/^Bo/, 'checkbox');
  return fixture;
}

describe('selection', () => {
  test('selecting one row renders no other row', async () => {
    await selectAnnAndBo();
    jest.mocked(ContactAvatar).mockClear();

    await pressControl('Émile', 'checkbox');

    expect(jest.mocked(ContactAvatar).mock.calls.map(([{ contact }]) => contact.displayName)).toEqual(['Émile']);
  });

  test('replaces the tab bar with the selection bar', async () => {
    await selectAnnAndBo();

    expect(screen.getByRole('button', { name: 'Add to group' })).toBeEnabled();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('the Back button ends the selection and brings back the tab bar', async () => {
    const { device } = await selectAnnAndBo();

    await performAndFlush(device.system.pressBackButton);

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.getByRole('tab', { name: 'Contacts' })).toBeSelected();
  });

  test('"Select all" selects only the filtered contacts', async () => {
    await openList();
    await pressControl('Team', 'radio');
    await expectListedNames(['Ann', '张伟']);
    await longPressControl('Ann');

    await pressControl('Select all');

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  test('disables the bar when nothing is selected', async () => {
    await selectAnnAndBo();
    await pressControl('Select all');

    await pressControl('Deselect all');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('ends after the selected contacts are merged', async () => {
    await selectAnnAndBo();

    await pressControl('More actions');
    await pressControl('Merge into one contact');
    await pressControl('Merge');

    expect(await screen.findByRole('tab', { name: 'Contacts' })).toBeSelected();
  });

  test('opens bulk send past its recipients step', async () => {
    await selectAnnAndBo();

    await pressControl('Message');

    expect(await screen.findByLabelText('Step 2 of 4: Template')).toBeOnTheScreen();
  });

  test.each(['Transfer', 'Print'])('hands the selection to the %s flow', async (actionLabel) => {
    await selectAnnAndBo();

    await pressControl(actionLabel);

    expect(await screen.findAllByText(/\b2 (selected )?contacts/)).not.toEqual([]);
  });

  test('keeps the selection when a flow is closed', async () => {
    await selectAnnAndBo();
    await pressControl('Print');
    await screen.findByLabelText('Print preview');

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('Undo brings back deleted contacts', async () => {
    await selectAnnAndBo();
    await pressControl('Delete');
    await screen.findByText('Delete 2 contacts?');
    await pressControl('Delete');
    await expectListedNames(['Émile', '张伟']);

    await pressControl('Undo');

    await expectListedNames(['Ann', 'Bo', 'Émile', '张伟']);
  });

  test('adds the selection to a new group', async () => {
    const { device, book } = await selectAnnAndBo();

    await pressControl('Add to group');
    await pressControl('New group');
    await fillField('Group name', 'Choir');
    await pressControl('Create');

    await screen.findByText('Added 2 contacts to “Choir”');
    expect(await listGroups(device.database, book.id)).toMatchObject([
      { name: 'Choir', memberCount: 2 },
      { name: 'Team' },
    ]);
  });

  test('Undo after adding to a group keeps its earlier members', async () => {
    const { device, book } = await selectAnnAndBo();
    await pressControl('Add to group');
    await pressControl('Team, 2 members');
    await screen.findByText('Added 1 contact to “Team”');

    await pressControl('Undo');

    expect(await listStoredContacts(device, book.id)).toEqual(book.contacts);
  });

  test.each([
    ['Move to another book', ['Émile', '张伟']],
    ['Copy to another book', ['Ann', 'Bo', 'Émile', '张伟']],
  ])('"%s" fills the chosen book', async (actionLabel, expectedSourceNames) => {
    const { device, otherBook } = await selectAnnAndBo();

    await pressControl('More actions');
    await pressControl(actionLabel);
    await pressControl(/^Club/);

    await screen.findByText(/2 contacts to “Club”$/);
    await expectListedNames(expectedSourceNames);
    expect(await listStoredNames(device, otherBook.id)).toEqual(['Ann', 'Bo', 'Clara']);
  });

  test('disables merging one contact and says why', async () => {
    await openList();
    await longPressControl('Ann');

    await pressControl('More actions');

    expect(
      await screen.findByRole('button', { name: 'Merge into one contact, Select 2 to 20 contacts.' }),
    ).toBeDisabled();
  });
});
