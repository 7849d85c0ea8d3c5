import ipaddr from 'ipaddr.js';

/**
 * The network that a call came from, given its X-Forwarded-For header. Google adds the last entry,
 * and the caller can make up the others. One IPv6 customer holds a whole /64.
 */
export function callerNetwork(forwardedFor = ''): string {
  const last = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(last)) return 'unknown';
  return ipaddr.process(last).toByteArray().slice(0, 8).join('.');
}
