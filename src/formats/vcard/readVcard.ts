import type { BookContent, PortableContact } from '../../domain/book';
import type { JobOptions } from '../../domain/jobs';
import { assertContactCount } from '../../domain/limits';
import { addGroup, hasContactDetails } from '../contactValues';
import type { ImportResult, ImportWarning } from '../importResult';
import { completeContact, createCardDraft, type CardDraft } from './cardDraft';
import { getPropertyReader, readDeferredProperties } from './propertyReaders';
import type { PropertyHeader } from './vcardHeader';
import { forEachProperty, type ValueVisitor } from './vcardProperties';

/** Outside a card, one of these properties shows that a BEGIN line is missing. */
const FIRST_PROPERTY_NAMES = ['VERSION', 'N', 'FN'];

/** Calls `visitCard` with each card, complete or not, and returns the warnings in the order of the file. */
async function forEachCard(
  bytes: Uint8Array,
  encoding: string | undefined,
  visitCard: (card: CardDraft) => void,
  options?: JobOptions,
): Promise<ImportWarning[]> {
  const warnings: ImportWarning[] = [];
  // vCard 2.1 nests the card of an assistant after an empty AGENT property.
  const outerCards: CardDraft[] = [];
  let card: CardDraft | undefined;
  let cardCount = 0;
  let isAgentCardNext = false;

  function endCard(): void {
    if (!card) return;
    readDeferredProperties(card);
    visitCard(card);
    card = outerCards.pop();
  }

  function endTruncatedCards(): void {
    while (card) {
      card.reportWarning('truncatedCard');
      endCard();
    }
  }

  function beginCard(): void {
    if (card && isAgentCardNext) outerCards.push(card);
    else if (card) endTruncatedCards();
    isAgentCardNext = false;
    cardCount += 1;
    assertContactCount(cardCount);
    const position = cardCount;
    card = createCardDraft((code, value) => warnings.push({ code, unit: 'contact', position, value }));
  }

  function visitEnd(value: string): void {
    // Files without a final line break give `END:VCARDBEGIN:VCARD` when they are concatenated.
    const hasNextCard = /BEGIN:VCARD$/i.test(value);
    // Indented properties after END are unfolded into its value.
    if (!hasNextCard && value.includes(':')) card?.reportWarning('unreadableValue', value);
    endCard();
    if (hasNextCard) beginCard();
  }

  function createValueVisitor(header: PropertyHeader): ValueVisitor {
    const { name, group } = header;
    if (name === 'BEGIN') return beginCard;
    if (name === 'END') return visitEnd;
    const readValue = getPropertyReader(header);
    return (value) => {
      if (!card && FIRST_PROPERTY_NAMES.includes(name)) beginCard();
      if (!card) return;
      if (value === '') isAgentCardNext = name === 'AGENT';
      else if (group || card.deferredProperties.length > 0) card.deferredProperties.push({ header, value });
      else readValue(card, value, header);
    };
  }

  await forEachProperty(
    bytes,
    encoding,
    { createValueVisitor, reportWarning: (code, value) => card?.reportWarning(code, value) },
    options,
  );
  endTruncatedCards();
  return warnings;
}

/** Reads vCard 2.1, 3.0 and 4.0. Without `encoding`, text that declares no charset must be UTF-8. */
export async function readVcard(bytes: Uint8Array, encoding?: string, options?: JobOptions): Promise<ImportResult> {
  const content: BookContent = { name: '', contacts: [], groups: [] };
  const groupCards: CardDraft[] = [];
  const contactByUid = new Map<string, PortableContact>();

  function visitCard(card: CardDraft): void {
    if (card.kind === 'group' && card.fullName) {
      addGroup(content.groups, card.fullName, card.reportWarning);
      groupCards.push(card);
      return;
    }
    const contact = completeContact(card);
    if (hasContactDetails(contact) || contact.customFields.length > 0) content.contacts.push(contact);
    else card.reportWarning('emptyContact');
    if (card.uid) contactByUid.set(card.uid, contact);
  }

  const warnings = await forEachCard(bytes, encoding, visitCard, options);
  for (const { fullName, memberUids } of groupCards) {
    for (const uid of memberUids) contactByUid.get(uid)?.groups.push(fullName);
  }
  return { content, warnings };
}
