/** Returns a copy of `items` without `item` if it is present, and otherwise with it appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
        items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
    );
}

/** Like `Map.groupBy`, which Hermes does not implement. */
export function groupItems<Item, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
    const groups = new Map<Key, [Item, ...Item[]]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group === undefined) {
            groups.set(key, [item]);
        } else {
            group.push(item);
        }
    }
    return groups;
}

export function sumValues(values: readonly number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}
