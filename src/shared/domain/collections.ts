/** One instance for selectors to return, so that an empty result causes no render. */
export const EMPTY_LIST: readonly never[] = [];

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function compareValues<Value extends string | number>(first: Value, second: Value): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns a stably sorted copy. `getKey` runs once for each item. */
export function sortBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
): Item[] {
  return Array.from(items, item => ({ item, key: getKey(item) }))
    .sort((first, second) => compareValues(first.key, second.key))
    .map(({ item }) => item);
}

/** Caches `compute` for each record. Records are immutable, so a changed one is computed again. */
export function memoizeByRecord<Row extends object, Value>(
  compute: (row: Row) => Value,
): (row: Row) => Value {
  const cache = new WeakMap<Row, Value>();
  return row => {
    let value = cache.get(row);
    if (value === undefined) {
      value = compute(row);
      cache.set(row, value);
    }
    return value;
  };
}

/** Returns `roots` and their descendants in pre-order. It does not recurse, so any depth works. */
export function listDepthFirst<Node extends object>(
  roots: readonly Node[],
  getChildren: (node: Node) => readonly Node[],
): Node[] {
  const nodes: Node[] = [];
  const stack = [...roots].reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    const children = getChildren(node);
    if (children.length > 0) {
      stack.push(...children.slice().reverse());
    }
  }
  return nodes;
}
