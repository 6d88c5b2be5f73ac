import { isPrivateAddress } from './privateAddress';

test.each(['10.0.0.1', '10.255.255.254', '172.16.0.1', '172.20.10.2', '172.31.255.1', '192.168.43.7'])(
  'accepts %s',
  (host) => expect(isPrivateAddress(host)).toBe(true),
);

test.each([
  '',
  '0.0.0.0',
  '127.0.0.1',
  '169.254.1.1',
  '172.15.0.1',
  '172.32.0.1',
  '192.169.0.1',
  '203.0.113.7',
  '010.0.0.1',
  '10.0.0.256',
  '10.0.1',
  '10.0.0.1.example',
  '10.0.0.1\n',
  '0xa.0.0.1',
  'fd00::1',
  'localhost',
])('refuses %j', (host) => expect(isPrivateAddress(host)).toBe(false));
