import { alea } from 'seedrandom';

/** A seeded generator: the same seed gives the same sequence. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: string) {
    this.getFraction = alea(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  pickBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.pickInteger(0, items.length - 1));
  }

  /** Returns an ID with the length and distribution of a UUID, so that indexes have a realistic size. */
  generateId(): string {
    const hex = Array.from({ length: 4 }, () =>
      this.pickInteger(0, 0xffffffff).toString(16).padStart(8, '0'),
    ).join('');
    return [hex.slice(0, 8), hex.slice(8, 12), hex.slice(12, 16), hex.slice(16, 20), hex.slice(20)].join('-');
  }
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`items has length ${items.length} and no element for index ${index}`);
  }
  return item;
}
