import { buildCompleteContact } from '../../../test/completeContact';
import { buildContact, buildContacts, type ContactValues } from '../../../test/factories';
import { planMerge } from './planMerge';

function planValues(existing: ContactValues[], incoming: ContactValues[]) {
  return planMerge(existing.map(buildContact), incoming.map(buildContact));
}

function buildNamesake(phoneValues: string[], values: ContactValues = {}): ContactValues {
  return { firstName: '伟', lastName: '张', phones: phoneValues.map((value) => ({ label: '', value })), ...values };
}

describe('a key that matches one contact on each side', () => {
  test('keeps the existing spelling of the name', async () => {
    const plan = await planValues([{ firstName: 'Ann', lastName: 'Lee' }], [{ firstName: ' ann  lee ', phone: '222' }]);

    expect(plan.updates[0].merged).toMatchObject({ firstName: 'Ann', lastName: 'Lee' });
  });

  test('reports an overwritten scalar with its old value', async () => {
    const plan = await planValues([{ firstName: 'Ann', company: 'Oak' }], [{ firstName: 'Ann', company: 'Elm' }]);

    expect(plan.updates[0].changes).toEqual([{ fieldName: 'company', oldValue: 'Oak', newValue: 'Elm' }]);
  });

  test('keeps every value that is empty in the incoming contact', async () => {
    const { firstName, middleName, lastName } = buildCompleteContact();

    const plan = await planValues([buildCompleteContact()], [{ firstName, middleName, lastName }]);

    expect(plan).toEqual({ additions: [], updates: [], unchangedCount: 1 });
  });

  test('takes every value that only the incoming contact has', async () => {
    const { firstName, middleName, lastName } = buildCompleteContact();

    const plan = await planValues([{ firstName, middleName, lastName }], [buildCompleteContact()]);

    expect(plan.updates[0].merged).toEqual(buildCompleteContact());
  });

  test('unions phones after normalizing them', async () => {
    const plan = await planValues([buildNamesake(['+12025550143'])], [buildNamesake(['+1 (202) 555-0143', '222'])]);

    expect(plan.updates[0].merged.phones.map((phone) => phone.value)).toEqual(['+12025550143', '222']);
  });

  test('matches 张伟 in one field with 张 and 伟', async () => {
    const plan = await planValues([{ firstName: '伟', lastName: '张' }], [{ firstName: '张伟' }]);

    expect(plan.unchangedCount).toBe(1);
  });
});

test('adds an incoming contact whose name matches no existing contact', async () => {
  const plan = await planValues([{ firstName: 'Ann', phone: '111' }], [{ firstName: 'Bo', phone: '111' }]);

  expect(plan.additions).toEqual([buildContact({ firstName: 'Bo', phone: '111' })]);
});

describe('contacts without a name', () => {
  test.each([
    ['companies', { company: 'Oak Pharmacy' }, { company: 'City Taxi' }],
    ['phones', { phone: '111' }, { phone: '222' }],
    ['nicknames', { nickname: 'Ace' }, { nickname: 'Bee' }],
  ])('stay apart when their %s differ', async (_, existing, incoming) => {
    const plan = await planValues([existing], [incoming]);

    expect(plan.additions).toEqual([buildContact(incoming)]);
  });

  test('match by company, whose existing spelling stays', async () => {
    const plan = await planValues([{ company: 'City Taxi' }], [{ company: 'CITY TAXI', phone: '111' }]);

    expect(plan.updates[0].merged).toEqual(buildContact({ company: 'City Taxi', phone: '111' }));
  });

  test('match by phones and e-mails when they have no company', async () => {
    const plan = await planValues([{ phone: '111' }], [{ phone: '111', notes: 'Plumber' }]);

    expect(plan.updates[0].merged.notes).toBe('Plumber');
  });
});

describe('contacts that share a key', () => {
  test('stay two contacts when one package holds both', async () => {
    const plan = await planValues([], [buildNamesake(['111']), buildNamesake(['111'])]);

    expect(plan.additions).toHaveLength(2);
  });

  test('pair by identical content before contained content', async () => {
    const plan = await planValues(
      [buildNamesake(['111', '222'])],
      [buildNamesake(['111']), buildNamesake(['222', '111'])],
    );

    expect(plan.additions).toEqual([buildContact(buildNamesake(['111']))]);
  });

  test('pair by contained content before a shared phone', async () => {
    const plan = await planValues(
      [buildNamesake(['111', '333']), buildNamesake(['222'])],
      [buildNamesake(['111', '222'])],
    );

    expect(plan.updates[0].existing).toEqual(buildContact(buildNamesake(['222'])));
  });

  test('pair by a shared e-mail', async () => {
    const existing = [buildNamesake(['111']), buildNamesake(['222'], { email: 'wei@example.com' })];

    const plan = await planValues(existing, [buildNamesake(['333'], { email: 'Wei@Example.com' })]);

    expect(plan.updates[0].existing).toEqual(buildContact(existing[1]));
  });

  test('pair by a direct line before a switchboard', async () => {
    const existing = [buildNamesake(['100', '111', '911']), buildNamesake(['100', '222', '922'])];

    const plan = await planValues(existing, [buildNamesake(['100', '222', '333'])]);

    expect(plan.updates[0].existing).toEqual(buildContact(existing[1]));
  });

  test('are added when they have nothing else in common', async () => {
    const plan = await planValues([buildNamesake(['111']), buildNamesake(['222'])], [buildNamesake(['333'])]);

    expect(plan.additions).toEqual([buildContact(buildNamesake(['333']))]);
  });

  test('leave a contact the only one that contains it', async () => {
    const existing = [buildNamesake(['111', '222']), buildNamesake(['111', '333'])];

    const plan = await planValues(existing, [buildNamesake(['111']), buildNamesake(['222'])]);

    expect(plan.unchangedCount).toBe(2);
  });

  test('pair one to one among 20,000 namesakes', async () => {
    const incoming = buildContacts(20_000, { lastName: 'Lee', company: 'Oak' });
    const existing = incoming.map((contact) => ({ ...contact, notes: 'Met in May' })).reverse();

    const plan = await planMerge(existing, incoming);

    expect(plan.unchangedCount).toBe(20_000);
  });
});
