const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PADDED_NUMBER_LENGTH = 20;

/** Removes case and accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Hermes `normalize` is a slow call into the platform, and ASCII text does not need it.
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '')
    : lowerCaseText;
}

/** Returns a key that sorts M2 before M10, regardless of case and accents. */
export function getNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Keeps the items whose normalized search text holds every word of `query`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  let matches = items;
  for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
    matches = matches.filter(item => getSearchText(item).includes(word));
  }
  return matches;
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const [first = '', ...others] = displayName
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
