/** Lower-cases and removes accents, so that "riviere" equals "Rivière". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase()
    .trim();
}

/** Keeps the items whose text contains every word of `query`. */
export function filterBySearch<Item>(items: readonly Item[], query: string, getText: (item: Item) => string): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
