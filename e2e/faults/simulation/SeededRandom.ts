import { createHash } from 'node:crypto';

/** Equal seeds give equal sequences. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number) {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
    return digest.readUInt32BE() % limit;
  }

  drawBoolean(truePercentage: number) {
    return this.drawInteger(100) < truePercentage;
  }

  /** Returns undefined for an empty list. */
  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)];
  }
}
