import { createFakeDevice } from '../../../dev/fakes/nodeDevice';
import { createContactData } from '../../../src/domain/contact';
import { pickDeviceValues } from '../../../src/domain/deviceSync/deviceContact';
import type { DeviceContactStore } from '../../../src/platform/deviceContacts';
import type { OperatingSystem } from '../../../src/platform/system';
import { buildCompleteContact } from '../../completeContact';
import { buildContact } from '../../factories';
import { createSimulatedDevice, OPERATING_SYSTEMS } from './harness';
import { addCard, getCard, phone } from './simulatedPhone';

async function createNativeStore(operatingSystem: OperatingSystem) {
  return (await createSimulatedDevice(operatingSystem)).deviceContacts;
}

async function createFakeStore(operatingSystem: OperatingSystem) {
  return Object.assign((await createFakeDevice(operatingSystem)).deviceContacts, { access: 'full' });
}

describe.each(OPERATING_SYSTEMS)('on %s', (operatingSystem) => {
  describe.each([
    ['the native adapter', createNativeStore],
    ['the fake', createFakeStore],
  ])('%s', (_name, createStore) => {
    let store: DeviceContactStore;
    beforeEach(async () => {
      store = await createStore(operatingSystem);
    });

    test('reads back every supported field of a created contact', async () => {
      const deviceContactId = await store.createContact(buildCompleteContact());

      const expected = { ...pickDeviceValues(buildCompleteContact(), store.fieldNames), deviceContactId };
      expect(await store.listContacts()).toEqual([expected]);
    });

    test('sets every supported field through a patch', async () => {
      const deviceContactId = await store.createContact(buildContact({ firstName: 'Ann', birthday: '1990-03-01' }));

      await store.patchContact(await store.getContact(deviceContactId), buildCompleteContact());

      const expected = { ...pickDeviceValues(buildCompleteContact(), store.fieldNames), deviceContactId };
      expect(await store.getContact(deviceContactId)).toEqual(expected);
    });

    test('clears every supported field through a patch', async () => {
      const deviceContactId = await store.createContact(buildCompleteContact());

      await store.patchContact(await store.getContact(deviceContactId), createContactData());

      expect(await store.getContact(deviceContactId)).toEqual({ ...createContactData(), deviceContactId });
    });

    test('lists a new fingerprint after a photo is replaced', async () => {
      const deviceContactId = await store.createContact(buildContact({ firstName: 'Ann' }));
      const oldFingerprint = await store.writePhoto(deviceContactId, Uint8Array.of(1));

      const newFingerprint = await store.writePhoto(deviceContactId, Uint8Array.of(2));

      expect(newFingerprint).not.toBe(oldFingerprint);
      expect(await store.listPhotoFingerprints()).toEqual(new Map([[deviceContactId, newFingerprint]]));
    });

    test('removes a photo', async () => {
      const deviceContactId = await store.createContact(buildContact({ firstName: 'Ann' }));
      await store.writePhoto(deviceContactId, Uint8Array.of(1));

      expect(await store.writePhoto(deviceContactId, null)).toBeNull();
    });

    test('rejects the deletion of a missing contact', async () => {
      await expect(store.deleteContact('missing')).rejects.toThrow('missing');
    });
  });

  test.each([
    ['undetermined', 'undetermined'],
    ['denied', 'denied'],
    ['all', 'full'],
  ] as const)('reports the permission %s as %s', async (nativeAccess, expected) => {
    const store = await createNativeStore(operatingSystem);
    phone.access = nativeAccess;

    expect(await store.getAccess()).toBe(expected);
  });
});

test('reports limited access on iOS, although it is granted', async () => {
  const store = await createNativeStore('ios');
  phone.access = 'limited';

  expect(await store.requestAccess()).toBe('limited');
});

test('deletes an iOS date without a year', async () => {
  const store = await createNativeStore('ios');
  const current = await store.getContact(addCard({ dates: [{ label: 'anniversary', date: { month: 6, day: 15 } }] }));

  await store.patchContact(current, { ...current, dates: [] });

  expect(current.dates).toEqual([{ label: 'anniversary', value: '--06-15' }]);
  expect(getCard(current.deviceContactId).dates).toEqual([]);
});

test.each([
  ['19900301', '1990-03-01'],
  ['1990/3/1', '1990-03-01'],
  ['1990-03-01T00:00:00.000Z', '1990-03-01'],
  ['--02-29', '--02-29'],
  ['--0229', '--02-29'],
  ['1604-03-01', '--03-01'],
])('reads the Android birthday %s as %s', async (text, expected) => {
  const store = await createNativeStore('android');
  addCard({ dates: [{ label: 'birthday', text }] });

  expect(await store.listContacts()).toMatchObject([{ birthday: expected, dates: [] }]);
});

test('keeps an Android birthday in an unknown format as text', async () => {
  const store = await createNativeStore('android');
  addCard({ dates: [{ label: 'birthday', text: 'early March' }] });

  expect(await store.listContacts()).toMatchObject([{ birthday: null, dates: [{ value: 'early March' }] }]);
});

test('rejects an Android read whose date query failed, instead of reporting no birthdays', async () => {
  const store = await createNativeStore('android');
  addCard({ givenName: 'Ann', dates: [{ label: 'birthday', text: '1990-03-01' }] });
  phone.isLegacyQueryFailing = true;

  await expect(store.listContacts()).rejects.toThrow('returned no contacts');
});

test('edits a number in each linked Android account that repeats it', async () => {
  const store = await createNativeStore('android');
  const id = addCard({ phones: ['555 0100', '555-0100'].map((number) => ({ label: 'mobile', number })) });

  await store.patchContact(await store.getContact(id), buildContact({ phone: '5550199' }));

  expect(getCard(id).phones).toMatchObject([{ number: '5550199' }, { number: '5550199' }]);
});
