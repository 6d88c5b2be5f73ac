/** Decimal without a leading zero, which some resolvers read as octal. */
const OCTET_PATTERN = /^(0|[1-9]\d{0,2})$/;

/** Returns whether `host` is an IPv4 literal in 10.0.0.0/8, 172.16.0.0/12 or 192.168.0.0/16. */
export function isPrivateAddress(host: string): boolean {
  const octets = host.split('.');
  if (octets.length !== 4 || !octets.every((octet) => OCTET_PATTERN.test(octet) && Number(octet) <= 255)) return false;
  const [first, second = 0] = octets.map(Number);
  return first === 10 || (first === 172 && second >= 16 && second <= 31) || (first === 192 && second === 168);
}
