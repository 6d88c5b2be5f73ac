import { screen } from '@testing-library/react-native';
import { seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, longPressControl, pressControl } from '../../../../test/userActions';
import { readSearchValues } from '../../../database/searchValues';

jest.mock('../../../database/searchValues', () => ({
  readSearchValues: jest.fn(jest.requireActual('../../../database/searchValues').readSearchValues),
}));

/** Searches for the names that contain "an": Ann and Dan. */
async function startSearch() {
  const device = await createPresetDevice();
  await seedBook(device, {
    contacts: [
      { firstName: 'Ann', isFavorite: true },
      { firstName: 'Bo', isFavorite: true },
      { firstName: 'Clara' },
      { firstName: 'Dan' },
    ],
  });
  await renderApp(device);
  await pressControl(/^Work, /);
  await pressControl('Advanced search');
  await fillField('Value 1', 'an');
  await screen.findByText('2 results');
}

async function addFavoriteCondition() {
  await pressControl('Add condition');
  await pressControl(/^Field 2/);
  await pressControl('Favorite', 'radio');
}

test.each([
  ['Match all (AND)', '1 result'],
  ['Match any (OR)', '3 results'],
])('%s gives %s', async (combinatorLabel, expectedHeading) => {
  await startSearch();
  await addFavoriteCondition();

  await pressControl(combinatorLabel, 'radio');

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});

test('removing a condition keeps the others', async () => {
  await startSearch();
  await addFavoriteCondition();

  await pressControl('Remove condition 1');

  expect(await screen.findByText('Bo')).toBeOnTheScreen();
});

test('typing does not read the book again', async () => {
  await startSearch();
  jest.mocked(readSearchValues).mockClear();

  await fillField('Value 1', 'anq');

  await screen.findByText('No results');
  expect(readSearchValues).not.toHaveBeenCalled();
});

test('updates the results after a selected contact is deleted', async () => {
  await startSearch();
  await longPressControl('Dan');

  await pressControl('Delete');
  await screen.findByText('Delete 1 contact?');
  await pressControl('Delete');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('changing the search ends the selection', async () => {
  await startSearch();
  await longPressControl('Dan');

  await fillField('Value 1', 'a');

  await screen.findByText('3 results');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('Clear returns to a blank search', async () => {
  await startSearch();

  await pressControl('Clear');

  await screen.findByText('Search any field');
  expect(screen.getByLabelText('Value 1')).toHaveDisplayValue('');
});

test('Retry repeats a search whose read failed', async () => {
  await startSearch();
  jest.mocked(readSearchValues).mockRejectedValueOnce(new Error('disk I/O error'));
  await addFavoriteCondition();

  await pressControl('Retry');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});
