import ipaddr from 'ipaddr.js';

// Carrier-grade NAT is the range that Tailscale and similar private networks hand out.
const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];
const PRIVATE_NAME = /(^|\.)localhost$|\.(local|home\.arpa|internal)$/;

/** The kind of address in a URL's `hostname`, or undefined when it is a name. */
export function addressRangeOf(hostname: string) {
  const address = hostname.replace(/^\[(.*)\]$/, '$1');
  return ipaddr.isValid(address) ? ipaddr.process(address).range() : undefined;
}

export const isLoopbackHost = (hostname: string) =>
  hostname === 'localhost' || addressRangeOf(hostname) === 'loopback';

/** True for hosts that cannot be on the public internet: private addresses, and names reserved for local use. */
export function isPrivateHost(hostname: string) {
  const range = addressRangeOf(hostname);
  return range === undefined ? PRIVATE_NAME.test(hostname) : PRIVATE_RANGES.includes(range);
}
