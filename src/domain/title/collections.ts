export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Splits `items` between each pair of neighbors for which `isSameGroup` is false. */
export function groupAdjacent<Item>(
  items: Item[],
  isSameGroup: (previous: Item, current: Item) => boolean,
): NonEmptyArray<Item>[] {
  const groups: NonEmptyArray<Item>[] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous !== undefined && isSameGroup(previous, item)) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

/** Returns the first item with the lowest cost, or undefined when every cost exceeds `maxCost`. */
export function findLowestCost<Item>(
  items: Item[],
  computeCost: (item: Item) => number,
  maxCost = Number.MAX_VALUE,
): Item | undefined {
  const costs = items.map(computeCost);
  const lowestCost = Math.min(...costs);
  return lowestCost <= maxCost ? items[costs.indexOf(lowestCost)] : undefined;
}
