import { appendToGroup } from '../collections';
import type { ContactData } from '../contact';
import { forEachWithYield } from '../jobs';
import { getMergeKey, getPhoneAndEmailTokens, serializeTokens } from '../merge/mergeKeys';
import { pairContacts, type ContactPairing } from '../merge/pairContacts';
import { serializeDeviceValues, type DeviceContact } from './deviceContact';

type Pairs<TKnown> = ContactPairing<TKnown, DeviceContact>['pairs'];

interface MatchRule<TKnown> {
  pairCandidates: (known: readonly TKnown[], deviceContacts: readonly DeviceContact[]) => Promise<Pairs<TKnown>>;
  confirmPair?: (known: ContactData, deviceContact: ContactData) => boolean;
}

/** Contacts with an empty key are not paired. */
async function pairByKey<TKnown>(
  known: readonly TKnown[],
  deviceContacts: readonly DeviceContact[],
  getKey: (contact: TKnown | DeviceContact) => string,
): Promise<Pairs<TKnown>> {
  const knownByKey = new Map<string, TKnown[]>();
  await forEachWithYield(known, (contact) => appendToGroup(knownByKey, getKey(contact), contact));
  knownByKey.delete('');
  const pairs: Pairs<TKnown> = [];
  await forEachWithYield(deviceContacts, (incoming) => {
    const existing = knownByKey.get(getKey(incoming))?.pop();
    if (existing) pairs.push({ existing, incoming });
  });
  return pairs;
}

async function pairByName<TKnown extends ContactData>(
  known: readonly TKnown[],
  deviceContacts: readonly DeviceContact[],
): Promise<Pairs<TKnown>> {
  return (await pairContacts(known, deviceContacts)).pairs;
}

/** Applies each of `rules` to the contacts that the rules before it left unpaired. */
async function applyMatchRules<TKnown extends ContactData>(
  known: TKnown[],
  deviceContacts: DeviceContact[],
  rules: readonly MatchRule<TKnown>[],
): Promise<ContactPairing<TKnown, DeviceContact>> {
  const pairs: Pairs<TKnown> = [];
  const pairedContacts = new Set<TKnown | DeviceContact>();
  let unpairedExisting = known;
  let unpairedIncoming = deviceContacts;
  for (const { pairCandidates, confirmPair } of rules) {
    if (unpairedExisting.length === 0 || unpairedIncoming.length === 0) break;
    await forEachWithYield(await pairCandidates(unpairedExisting, unpairedIncoming), (pair) => {
      if (confirmPair && !confirmPair(pair.existing, pair.incoming)) return;
      pairs.push(pair);
      pairedContacts.add(pair.existing).add(pair.incoming);
    });
    unpairedExisting = unpairedExisting.filter((contact) => !pairedContacts.has(contact));
    unpairedIncoming = unpairedIncoming.filter((contact) => !pairedContacts.has(contact));
  }
  return { pairs, unpairedExisting, unpairedIncoming };
}

function hasPhoneOrEmail(contact: ContactData): boolean {
  return contact.phones.length > 0 || contact.emails.length > 0;
}

function sharePhoneOrEmail(first: ContactData, second: ContactData): boolean {
  const tokens = getPhoneAndEmailTokens(first);
  return [...getPhoneAndEmailTokens(second)].some((token) => tokens.has(token));
}

/** Confirms that two contacts with one `deviceContactId` are the same person. */
export function shareNamePhoneOrEmail(first: ContactData, second: ContactData): boolean {
  return getMergeKey(first) === getMergeKey(second) || sharePhoneOrEmail(first, second);
}

/** Namesakes whose phones and e-mails all differ are two people. */
function canBeSamePerson(first: ContactData, second: ContactData): boolean {
  return !hasPhoneOrEmail(first) || !hasPhoneOrEmail(second) || sharePhoneOrEmail(first, second);
}

function getPhoneAndEmailKey(contact: ContactData): string {
  return hasPhoneOrEmail(contact) ? serializeTokens(getPhoneAndEmailTokens(contact)) : '';
}

/** Finds the current version of each of `baselines`, which are device contacts as an earlier sync saw them. */
export function matchBaselines<TBaseline extends DeviceContact>(
  baselines: TBaseline[],
  deviceContacts: DeviceContact[],
  hasFullAccess: boolean,
): Promise<ContactPairing<TBaseline, DeviceContact>> {
  function createKeyRule(getKey: (contact: DeviceContact) => string): MatchRule<TBaseline> {
    return { pairCandidates: (known, candidates) => pairByKey(known, candidates, getKey) };
  }
  const rules = [
    createKeyRule((contact) => contact.deviceContactId + serializeDeviceValues(contact)),
    createKeyRule(serializeDeviceValues),
    { ...createKeyRule((contact) => contact.deviceContactId), confirmPair: shareNamePhoneOrEmail },
  ];
  // Under limited access, a similar contact may be a second card beside one that is hidden.
  if (hasFullAccess) rules.push({ pairCandidates: pairByName, confirmPair: canBeSamePerson });
  return applyMatchRules(baselines, deviceContacts, rules);
}

/** Finds the contacts that an interrupted write created. The device may have split their names differently. */
export function matchJournaledAdditions<TAddition extends ContactData>(
  additions: TAddition[],
  deviceContacts: DeviceContact[],
): Promise<ContactPairing<TAddition, DeviceContact>> {
  return applyMatchRules(additions, deviceContacts, [
    { pairCandidates: pairByName, confirmPair: canBeSamePerson },
    { pairCandidates: (known, candidates) => pairByKey(known, candidates, getPhoneAndEmailKey) },
  ]);
}

export function matchUnlinkedContacts<TContact extends ContactData>(
  contacts: TContact[],
  deviceContacts: DeviceContact[],
): Promise<ContactPairing<TContact, DeviceContact>> {
  return applyMatchRules(contacts, deviceContacts, [{ pairCandidates: pairByName, confirmPair: canBeSamePerson }]);
}
