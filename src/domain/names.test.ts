import { buildContact } from '../../test/factories';
import { getDisplayName, getInitials, getNameKey } from './names';

test.each([
  [{ firstName: 'Ann', lastName: 'Lee' }, 'Ann Lee'],
  [{ firstName: '伟', lastName: '张' }, '张伟'],
  [{ firstName: '明', middleName: '小', lastName: '王' }, '王小明'],
  [{ firstName: '민준', lastName: '김' }, '김민준'],
  [{ company: 'City Taxi', phone: '555' }, 'City Taxi'],
  [{ phone: '555', email: 'a@example.com' }, '555'],
  [{ email: 'a@example.com' }, 'a@example.com'],
])('lists %j as %s', (values, expected) => {
  expect(getDisplayName(buildContact(values))).toBe(expected);
});

test('ignores letter case and spacing in the name key', () => {
  expect(getNameKey(buildContact({ firstName: ' ÉMILE  ', lastName: 'moreau' }))).toBe('émile moreau');
});

test('gives a Chinese name the same key in one field as in two', () => {
  expect(getNameKey(buildContact({ firstName: '张 伟' }))).toBe(
    getNameKey(buildContact({ firstName: '伟', lastName: '张' })),
  );
});

test.each([
  ['Ann Marie Lee', 'AL'],
  ['émile', 'É'],
  ['张伟', '伟'],
  ['+12025550143', ''],
])('abbreviates %s as "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
