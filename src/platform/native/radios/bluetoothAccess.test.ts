import { createPhone } from '../../../../test/nativeModules/bluetooth/phones';

jest.useFakeTimers();

describe.each(['ios', 'android'] as const)('on %s', (operatingSystem) => {
  test('creating the adapters creates no client and requests no permission', () => {
    const { host, radio } = createPhone(operatingSystem);

    expect(radio.isClientCreated).toBe(false);
    expect(host.grantedPermissions.size).toBe(0);
  });

  test.each([
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ] as const)('reports the state %s as %s in both roles', async (state, problem) => {
    const { radio, bleCentral, blePeripheral } = createPhone(operatingSystem);
    radio.setState(state);

    await expect(bleCentral.requestAccess()).rejects.toMatchObject({ problem });
    await expect(blePeripheral.requestAccess()).rejects.toMatchObject({ problem });
  });

  test('reports power changes without the transitional states', async () => {
    const { radio, bleCentral } = createPhone(operatingSystem);
    const listener = jest.fn();
    bleCentral.onPowerChange(listener);

    for (const state of ['Resetting', 'PoweredOff', 'Resetting', 'PoweredOn'] as const) radio.setState(state);
    await jest.runOnlyPendingTimersAsync();

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

test('waits for the answer to the iOS prompt', async () => {
  const { radio, bleCentral } = createPhone('ios');
  const onAccess = jest.fn();
  radio.setState('Unknown');

  void bleCentral.requestAccess().then(onAccess);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onAccess).not.toHaveBeenCalled();

  radio.setState('PoweredOn');
  await jest.runOnlyPendingTimersAsync();
  expect(onAccess).toHaveBeenCalled();
});

test.each([
  [31, 'bleCentral', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [31, 'blePeripheral', ['BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT']],
  [30, 'bleCentral', ['ACCESS_FINE_LOCATION']],
  [30, 'blePeripheral', []],
] as const)('at Android API level %i, %s requests %j', async (apiLevel, role, expectedNames) => {
  const phone = createPhone('android', apiLevel);

  await phone[role].requestAccess();

  expect([...phone.host.grantedPermissions]).toEqual(expectedNames.map((name) => `android.permission.${name}`));
});

test.each([30, 31])('reports a refused permission at Android API level %i', async (apiLevel) => {
  const { host, bleCentral } = createPhone('android', apiLevel);
  host.isGrantingPermissions = false;

  await expect(bleCentral.requestAccess()).rejects.toMatchObject({ problem: 'permissionDenied' });
});
