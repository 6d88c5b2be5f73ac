import { toQR } from 'toqr';
import { createContactData, type ContactData } from '../../domain/contact';
import { serializeVcard } from '../../formats/vcard/writeVcard';
import { countUtf8Bytes } from '../../services/textFileWriter';

/** The capacity of QR version 18. A denser code is hard to scan from a phone's screen. */
const MAX_PAYLOAD_BYTE_COUNT = 718;
/** The quiet zone that the QR standard requires, in modules. */
const MARGIN_MODULE_COUNT = 4;

interface QrPayload {
  text: string;
  /** True when `text` holds only the name, company, phones and e-mails. */
  isShortened: boolean;
}

/** Returns a vCard without the photo and the owner's annotations, or null when even its short form is too long. */
export function createQrPayload(contact: ContactData): QrPayload | null {
  const { firstName, middleName, lastName, company, phones, emails } = contact;
  const fullContact = { ...contact, notes: '', customFields: [], groups: [], isFavorite: false };
  const shortContact = createContactData({ firstName, middleName, lastName, company, phones, emails });
  const payloads = [
    { text: serializeVcard(fullContact), isShortened: false },
    { text: serializeVcard(shortContact), isShortened: true },
  ];
  return payloads.find(({ text }) => countUtf8Bytes(text) <= MAX_PAYLOAD_BYTE_COUNT) ?? null;
}

/** Returns the dark modules as SVG path data, in a square of `sideLength` units that includes the quiet zone. */
export function createQrPath(text: string): { pathData: string; sideLength: number } {
  const modules = toQR(text);
  const columnCount = Math.sqrt(modules.length);
  const squares: string[] = [];
  modules.forEach((isDark, index) => {
    const x = MARGIN_MODULE_COUNT + (index % columnCount);
    const y = MARGIN_MODULE_COUNT + Math.floor(index / columnCount);
    if (isDark) squares.push(`M${x} ${y}h1v1h-1z`);
  });
  return { pathData: squares.join(''), sideLength: columnCount + 2 * MARGIN_MODULE_COUNT };
}
