import { canOpenURL, openURL } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';
import { createFakeFileStore } from '../../../dev/fakes/fileStore';
import type { OperatingSystem } from '../system';
import { createNativeComposers } from './composers';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent' },
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Share: { dismissedAction: 'dismissedAction', share: jest.fn() } }));

const DRAFT = { bccRecipients: ['ann@example.com', 'bo@example.com'], subject: 'News', body: 'Hello' };
const DRAFT_WITH_FILE = { ...DRAFT, attachments: [{ path: 'exports/Work.abook', mimeType: 'application/json' }] };

function createComposers(operatingSystem: OperatingSystem, { isMailModuleAvailable = true, mailStatus = 'sent' } = {}) {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(isMailModuleAvailable);
  jest.mocked(MailComposer.composeAsync).mockImplementation(async () => {
    if (!isMailModuleAvailable) throw new Error('Mail services are not available');
    return { status: mailStatus as MailComposer.MailComposerStatus };
  });
  return createNativeComposers(operatingSystem, { ...createFakeFileStore(), getUri: (path) => `file:///app/${path}` });
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['sent', 'sent'],
  ['cancelled', 'cancelled'],
  ['unknown', 'opened'],
] as const)('maps the SMS result %s to %s', async (result, expectedResult) => {
  jest.mocked(Sms.sendSMSAsync).mockResolvedValue({ result });

  expect(await createComposers('ios').composeSms(['+12025550143'], 'Hello')).toBe(expectedResult);
});

test.each([
  ['sent', 'sent'],
  ['saved', 'cancelled'],
  ['cancelled', 'cancelled'],
])('maps the iOS mail status %s to %s', async (mailStatus, expectedResult) => {
  expect(await createComposers('ios', { mailStatus }).composeMail(DRAFT)).toBe(expectedResult);
});

test('reports opened for the status sent that Android always returns', async () => {
  expect(await createComposers('android').composeMail(DRAFT_WITH_FILE)).toBe('opened');
});

test('passes attachments as file URIs', async () => {
  await createComposers('android').composeMail(DRAFT_WITH_FILE);

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({ ...DRAFT, attachments: ['file:///app/exports/Work.abook'] });
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('opens a mailto URL on %s when isAvailableAsync is %s', async (operatingSystem, isMailModuleAvailable) => {
  const result = await createComposers(operatingSystem, { isMailModuleAvailable }).composeMail(DRAFT);

  expect(openURL).toHaveBeenCalledWith('mailto:?bcc=ann@example.com,bo@example.com&subject=News&body=Hello');
  expect(result).toBe('opened');
});

test('percent-encodes the reserved characters of addresses and text', async () => {
  await createComposers('android').composeMail({
    recipients: ['r&d+1?@example.com'],
    subject: 'Q&A',
    body: '1\n#2 好',
  });

  expect(openURL).toHaveBeenCalledWith('mailto:r%26d%2B1%3F@example.com?subject=Q%26A&body=1%0D%0A%232%20%E5%A5%BD');
});

test('rejects instead of dropping an attachment on iOS without an Apple Mail account', async () => {
  const composers = createComposers('ios', { isMailModuleAvailable: false });

  await expect(composers.composeMail(DRAFT_WITH_FILE)).rejects.toThrow('not available');
});

test('can send mail when only a third-party mail app is installed', async () => {
  jest.mocked(canOpenURL).mockResolvedValue(true);

  expect(await createComposers('ios', { isMailModuleAvailable: false }).canSendMail()).toBe(true);
});

test('cannot send mail when canOpenURL rejects', async () => {
  jest.mocked(canOpenURL).mockRejectedValue(new Error('Add mailto to LSApplicationQueriesSchemes'));

  expect(await createComposers('ios', { isMailModuleAvailable: false }).canSendMail()).toBe(false);
});

test.each([
  ['sharedAction', 'opened'],
  ['dismissedAction', 'cancelled'],
] as const)('maps the share action %s to %s', async (action, expectedResult) => {
  jest.mocked(Share.share).mockResolvedValue({ action });

  expect(await createComposers('ios').shareText('Hello')).toBe(expectedResult);
});
