import { sortByName } from './naturalOrder';

test.each([
  [['altos', 'Basses', 'choir']],
  [['Class 1', 'Class 2', 'Class 10']],
  [['一班', '二班', '三班', '九班', '十班', '十二班', '二十班', '二十一班']],
])('orders %j', (expectedNames) => {
  const items = expectedNames.map((name) => ({ name })).reverse();

  expect(sortByName(items).map(({ name }) => name)).toEqual(expectedNames);
});
