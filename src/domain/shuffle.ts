/** Returns a number from 0 up to but not including 1. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
    return items
        .map((item) => ({ item, sortKey: getRandom() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item);
}
