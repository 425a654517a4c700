/** Returns the first item with the highest score, or undefined when no score is above 0. */
export function findBestItem<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? undefined : items[scores.indexOf(bestScore)];
}
