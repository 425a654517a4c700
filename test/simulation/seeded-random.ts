import { hash } from 'node:crypto';

/** Gives the same sequence of choices for the same `seed` text. */
export class SeededRandom {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** Includes both bounds. */
  drawInteger(min, max) {
    this.drawCount += 1;
    const value = hash('sha256', `${this.seed}:${this.drawCount}`, 'buffer').readUIntBE(0, 6);
    return min + (value % (max - min + 1));
  }

  drawBoolean(probability) {
    return this.drawInteger(0, 999) < probability * 1000;
  }

  /** Returns undefined for an empty array. */
  drawItem(items) {
    return items.length === 0 ? undefined : items[this.drawInteger(0, items.length - 1)];
  }

  drawWeightedKey(weights) {
    return this.drawItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));
  }
}
