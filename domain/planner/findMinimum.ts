/** The first of `items` with the lowest value; `undefined` when no item has a finite value. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}
