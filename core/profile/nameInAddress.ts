import { capitalize } from 'es-toolkit';

/** The name that an address such as `maya.lindqvist@acme.com` spells, if it spells one. */
export function nameInAddress(address: string): string | undefined {
  const words = address.replace(/\d*@.*/, '').split(/[._]/);
  if (!words.every((word) => /^\p{L}[\p{L}\p{M}'-]*$/u.test(word))) return undefined;
  return words.join(' ').replace(/[\p{L}\p{M}]+/gu, (part) => capitalize(part));
}
