/** Groups are in order of first appearance. */
export function groupItems<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns 0, 1, … `length` − 1. */
export function createIndexRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

const nameCollator = new Intl.Collator('en-GB', { numeric: true });

export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => nameCollator.compare(a.name, b.name));
}
