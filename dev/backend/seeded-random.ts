import { hash } from 'node:crypto';

/** A pseudorandom sequence that depends only on its seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number {
    this.drawCount += 1;
    return hash('sha1', `${this.seed} ${this.drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Both `min` and `max` are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }
}
