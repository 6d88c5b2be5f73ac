import { buildContact } from '../../../test/factories';
import { createQrPayload } from './qrCode';

test('the payload is a vCard without notes or groups', () => {
  const payload = createQrPayload(buildContact({ firstName: 'Ann', notes: 'Private', groups: ['Private'] }));

  expect(payload).toEqual({ text: expect.stringContaining('FN:Ann'), isShortened: false });
  expect(payload?.text).not.toContain('Private');
});

test('a long card is shortened to the name, company, phones and e-mails', () => {
  const payload = createQrPayload(
    buildContact({ firstName: 'Ann', phone: '+12025550143', jobTitle: '设'.repeat(300) }),
  );

  expect(payload).toEqual({ text: expect.stringContaining('+12025550143'), isShortened: true });
});

test('a card whose short form is too long has no payload', () => {
  expect(createQrPayload(buildContact({ company: 'x'.repeat(800) }))).toBeNull();
});
