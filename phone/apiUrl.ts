/** Validates the `WAYPURSE_API_URL` build setting, and returns it without a trailing slash. */
export function parseApiUrl(setting: unknown, { allowHttp }: { allowHttp: boolean }): string {
  const pattern = allowHttp ? /^https?:\/\/[^/\s]\S*$/i : /^https:\/\/[^/\s]\S*$/i;
  if (typeof setting !== 'string' || !pattern.test(setting)) {
    const protocols = allowHttp ? 'http or https' : 'https';
    throw new Error(`WAYPURSE_API_URL must be an ${protocols} URL, got ${JSON.stringify(setting)}`);
  }
  return setting.replace(/\/+$/, '');
}
