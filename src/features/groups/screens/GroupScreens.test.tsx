import { screen } from '@testing-library/react-native';
import { listStoredContacts, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, openTab, performAndFlush, pressControl } from '../../../../test/userActions';
import { GroupDetailScreen } from './GroupDetailScreen';

async function openGroups() {
  const device = await createPresetDevice();
  const book = await seedBook(device, {
    contacts: [
      { firstName: 'Ann', groups: ['Team'] },
      { firstName: 'Bo', groups: ['Team'] },
      { firstName: 'Clara' },
      { firstName: 'Dev' },
    ],
  });
  await renderApp(device);
  await pressControl(/^Work, /);
  await openTab('More');
  await pressControl(/^Groups/);

  async function listMemberNames() {
    const contacts = await listStoredContacts(device, book.id);
    return contacts.filter((contact) => contact.groups.includes('Team')).map((contact) => contact.firstName);
  }
  return { listMemberNames };
}

async function openTeam() {
  const fixture = await openGroups();
  await pressControl('Team, 2 members');
  return fixture;
}

describe('group list', () => {
  test('adds a group', async () => {
    await openGroups();

    await pressControl('New group');
    await fillField('Group name', 'Choir');
    await pressControl('Create');

    expect(await screen.findByRole('button', { name: 'Choir, 0 members' })).toBeOnTheScreen();
  });

  test('leads to Backups after its book is deleted in another tab', async () => {
    await openGroups();
    await openTab('Books');
    await pressControl('Actions for Work');
    await pressControl('Delete');
    await screen.findByText('Delete “Work”?');
    await pressControl('Delete');
    await screen.findByText('Deleted “Work”');

    await openTab('More');
    await pressControl('Open Backups');

    expect(await screen.findByRole('button', { name: /^Before deleting/ })).toBeOnTheScreen();
  });

  test.each([
    [' TEAM ', 'This book already has a group with that name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name "%s" at the field', async (name, expectedError) => {
    await openGroups();

    await pressControl('New group');
    await fillField('Group name', name);
    await pressControl('Create');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('renames a group, also to another spelling of its own name', async () => {
    await openGroups();

    await pressControl('Actions for Team');
    await pressControl('Rename');
    await fillField('Group name', 'TEAM');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'TEAM, 2 members' })).toBeOnTheScreen();
  });
});

describe('group detail', () => {
  test('offers only contacts that are not members', async () => {
    await openTeam();

    await pressControl('Add members');

    const options = await screen.findAllByRole('checkbox');
    expect(options.map((option) => option.props.accessibilityLabel)).toEqual(['Clara', 'Dev']);
  });

  test('adds the picked contacts', async () => {
    const { listMemberNames } = await openTeam();

    await pressControl('Add members');
    await pressControl('Dev', 'checkbox');
    await pressControl('Add');

    await screen.findByRole('heading', { name: '3 members' });
    expect(await listMemberNames()).toEqual(['Ann', 'Bo', 'Dev']);
  });

  test('removes one member', async () => {
    const { listMemberNames } = await openTeam();

    await pressControl('Remove Ann from group');
    await pressControl('Remove');

    await screen.findByRole('heading', { name: '1 member' });
    expect(await listMemberNames()).toEqual(['Bo']);
  });

  test('Undo brings back the members that were removed through the selection', async () => {
    const { listMemberNames } = await openTeam();
    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('More actions');
    await pressControl('Remove from group');
    await screen.findByText('No members yet');

    await pressControl('Undo');

    await screen.findByRole('heading', { name: '2 members' });
    expect(await listMemberNames()).toEqual(['Ann', 'Bo']);
  });

  test('Undo brings back a deleted group with its members', async () => {
    await openTeam();
    await pressControl('Actions for Team');
    await pressControl('Delete group');
    await pressControl('Delete');
    await screen.findByRole('heading', { name: 'No groups yet' });

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Team, 2 members' })).toBeOnTheScreen();
  });

  test('the pop action of a back swipe ends the selection and stays on the screen', async () => {
    await openTeam();
    await pressControl('Select');

    await performAndFlush(() => screen.UNSAFE_getByType(GroupDetailScreen).props.navigation.pop());

    expect(await screen.findByRole('heading', { name: 'Team' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  });
});
