import { buildContact, type ContactValues } from '../../../test/factories';
import { getPlaceholderValues, renderMessageText } from './placeholders';

function renderBody(body: string, contactValues: ContactValues) {
  return renderMessageText({ subject: '', body }, getPlaceholderValues(buildContact(contactValues))).body;
}

test('replaces every placeholder in the subject and the body', () => {
  const text = { subject: 'For {company}', body: '{first} {last}, {first}' };

  expect(renderMessageText(text, { first: 'Ann', last: 'Lee', company: 'Acme' })).toEqual({
    subject: 'For Acme',
    body: 'Ann Lee, Ann',
  });
});

test('renders a missing value as an empty string', () => {
  expect(renderBody('Hi {first}!', { company: 'City Taxi' })).toBe('Hi !');
});

test.each(['{last}', '$&', '$1', "$'"])('renders the first name %s literally', (firstName) => {
  expect(renderBody('Hi {first} {last}', { firstName, lastName: 'Lee' })).toBe(`Hi ${firstName} Lee`);
});

test('keeps braces that are not a placeholder', () => {
  expect(renderBody('{nickname} {constructor} { first }', { firstName: 'Ann' })).toBe(
    '{nickname} {constructor} { first }',
  );
});

test('joins a Chinese given name that is split into middle and first name', () => {
  expect(renderBody('{last}{first}', { lastName: '王', middleName: '小', firstName: '明' })).toBe('王小明');
});

test('leaves a Latin middle name out of the first name', () => {
  expect(renderBody('{first}', { firstName: 'Ann', middleName: 'Marie' })).toBe('Ann');
});
