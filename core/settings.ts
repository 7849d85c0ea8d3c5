/** Returns settings from the environment once all are there, or names every one that is not. */
export function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const missing = Object.entries<string | undefined>(settings)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
  if (missing.length > 0) {
    throw new Error(`Missing settings: ${missing.join(', ')}. See docs/deploying.md.`);
  }
  return settings as Record<Name, string>;
}
