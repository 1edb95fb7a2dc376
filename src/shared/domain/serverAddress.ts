const ADDRESS_PATTERN =
  /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the API's base URL for a typed address, or null. The scheme defaults to HTTPS. */
export function parseServerAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host = '', path = ''] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
