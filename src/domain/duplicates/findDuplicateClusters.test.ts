import fc from 'fast-check';
import { JobCancelledError } from '../jobs';
import { DUPLICATE_KEYS, type DuplicateKey } from '../settings';
import { findDuplicateClusters, type DuplicateCandidate } from './findDuplicateClusters';

/** The id of each candidate is its index. */
function buildCandidates(valuesList: Partial<DuplicateCandidate>[]): DuplicateCandidate[] {
  return valuesList.map((values, index) => ({
    id: String(index),
    firstName: '',
    middleName: '',
    lastName: '',
    company: '',
    phones: [],
    emails: [],
    dismissalIds: [],
    ...values,
  }));
}

function findClusters(valuesList: Partial<DuplicateCandidate>[], keys: readonly DuplicateKey[] = DUPLICATE_KEYS) {
  return findDuplicateClusters(buildCandidates(valuesList), keys);
}

test.each([
  ['name', { firstName: 'Ann', lastName: 'Lee' }, { firstName: 'ann  LEE' }],
  ['name', { firstName: '伟', lastName: '张' }, { firstName: '张伟' }],
  ['name', { company: 'City Taxi' }, { company: 'city taxi' }],
  ['phone', { phones: ['+442079460018'] }, { phones: ['02079460018'] }],
  ['phone', { phones: ['+12025550100,204'] }, { phones: ['2025550100;204'] }],
  ['phone', { phones: ['1-800-FLOWERS'] }, { phones: ['1-800-flowers'] }],
  ['email', { emails: ['Ann@Example.com'] }, { emails: ['ann@example.com'] }],
])('links by %s: %j and %j', async (reason, first, second) => {
  expect(await findClusters([first, second])).toEqual([{ contactIds: ['0', '1'], reasons: [reason] }]);
});

test.each([
  ['contacts without any value', {}, {}],
  ['colleagues', { firstName: 'Ann', company: 'Oak' }, { firstName: 'Bo', company: 'Oak' }],
  ['two extensions of one number', { phones: ['+12025550100,204'] }, { phones: ['+12025550100,205'] }],
  ['a service code and a short number', { phones: ['*100#'] }, { phones: ['100'] }],
  ['filler values', { phones: ['0'], emails: ['none'] }, { phones: ['0'], emails: ['none'] }],
  ['two forms of one number in one contact', { phones: ['+442079460018', '02079460018'] }, {}],
])('does not link %s', async (_, first, second) => {
  expect(await findClusters([first, second])).toEqual([]);
});

test('joins contacts that are linked only through a third', async () => {
  const clusters = await findClusters([
    { firstName: 'Ann' },
    { phones: ['555'] },
    { firstName: 'Ann', phones: ['555'] },
  ]);

  expect(clusters).toEqual([{ contactIds: ['0', '1', '2'], reasons: ['name', 'phone'] }]);
});

test('compares only the enabled kinds of value', async () => {
  expect(await findClusters([{ firstName: 'Ann' }, { firstName: 'Ann' }], ['phone', 'email'])).toEqual([]);
});

test.each([
  [20, 1],
  [21, 0],
])('a phone and an e-mail held by %i contacts make %i clusters', async (holderCount, clusterCount) => {
  const holders = Array(holderCount).fill({ phones: ['+12025550100'], emails: ['info@example.com'] });

  expect(await findClusters(holders)).toHaveLength(clusterCount);
});

test('hides contacts that were dismissed together', async () => {
  const dismissedContact = { firstName: 'Ann', dismissalIds: ['first'] };

  expect(await findClusters([dismissedContact, dismissedContact])).toEqual([]);
});

test('links contacts that were dismissed in different clusters', async () => {
  const clusters = await findClusters([
    { firstName: 'Ann', dismissalIds: ['first'] },
    { firstName: 'Ann', dismissalIds: ['second'] },
  ]);

  expect(clusters).toHaveLength(1);
});

test('links a new contact to one dismissed contact without bringing back the other', async () => {
  const clusters = await findClusters([
    { firstName: 'Ann', dismissalIds: ['first'] },
    { firstName: 'Ann', dismissalIds: ['first'], phones: ['555'] },
    { phones: ['555'] },
  ]);

  expect(clusters).toEqual([{ contactIds: ['1', '2'], reasons: ['phone'] }]);
});

test('finds 5,000 namesakes among 100,000 contacts', async () => {
  const valuesList = Array.from({ length: 100_000 }, (_, index) => ({
    firstName: index % 20 === 0 ? '张伟' : `Person ${index}`,
    phones: [String(13_800_000_000 + index)],
  }));

  const clusters = await findClusters(valuesList);

  expect(clusters.map((cluster) => cluster.contactIds.length)).toEqual([5000]);
});

test('rejects when its signal is aborted', async () => {
  const search = findDuplicateClusters(buildCandidates([{}]), DUPLICATE_KEYS, { signal: AbortSignal.abort() });

  await expect(search).rejects.toThrow(JobCancelledError);
});

function findComponentsPairwise(candidates: DuplicateCandidate[]) {
  const listValues = ({ firstName, phones }: DuplicateCandidate) => [firstName, ...phones];
  const components = candidates.map((candidate) => {
    const members = new Set([candidate]);
    for (const member of members) {
      for (const other of candidates) {
        if (listValues(other).some((value) => listValues(member).includes(value))) members.add(other);
      }
    }
    return candidates.filter((other) => members.has(other)).map((member) => member.id);
  });
  return components.filter((contactIds, index) => contactIds.length > 1 && contactIds[0] === String(index));
}

test('agrees with a comparison of every pair', async () => {
  const valuesArbitrary = fc.record({
    firstName: fc.nat(30).map((number) => `name ${number}`),
    phones: fc.array(fc.integer({ min: 100, max: 130 }).map(String), { maxLength: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(valuesArbitrary, { maxLength: 20, size: 'max' }), async (valuesList) => {
      const clusters = await findClusters(valuesList);

      expect(clusters.map(({ contactIds }) => contactIds)).toEqual(findComponentsPairwise(buildCandidates(valuesList)));
    }),
    { seed: 1 },
  );
});
