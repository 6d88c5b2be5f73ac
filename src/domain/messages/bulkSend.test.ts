import { getDefaultMode } from './bulkSend';

test.each([
  { channel: 'sms', subject: '', body: 'Hello', recipientCount: 2, expectedMode: null },
  { channel: 'email', subject: '', body: 'Hi {first}', recipientCount: 2, expectedMode: null },
  { channel: 'email', subject: 'For {company}', body: 'Hello', recipientCount: 2, expectedMode: null },
  { channel: 'email', subject: '', body: 'Hello', recipientCount: 2, expectedMode: 'batch' },
  { channel: 'email', subject: '', body: 'Hello', recipientCount: 1, expectedMode: 'individual' },
  { channel: 'wechat', subject: '', body: 'Hello', recipientCount: 2, expectedMode: 'individual' },
] as const)(
  '$channel "$subject" "$body" to $recipientCount preselects $expectedMode',
  ({ recipientCount, expectedMode, ...message }) => {
    expect(getDefaultMode(message, recipientCount)).toBe(expectedMode);
  },
);
