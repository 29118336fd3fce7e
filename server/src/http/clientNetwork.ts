import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** Returns an IPv4 address itself, and the /64 prefix of an IPv6 address: one client holds a whole /64. */
export function getClientNetwork(ip: string): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(address)) {
    return address;
  }
  const [head, tail = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, IPV6_GROUP_COUNT / 2)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
