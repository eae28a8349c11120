import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 } from 'uuid';

export class SeededRandom {
  private readonly generator;

  constructor(seed) {
    this.generator = mersenne(seed);
  }

  /** Both ends included. */
  drawInteger(min, max) {
    return uniformInt(this.generator, min, max);
  }

  drawItem(items) {
    return items.length > 0 ? items[this.drawInteger(0, items.length - 1)] : undefined;
  }

  /** Draws a key of `weights`, each in proportion to its value. */
  drawWeighted(weights) {
    return this.drawItem(
      Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)),
    );
  }

  drawId() {
    return v4({ random: Uint8Array.from({ length: 16 }, () => this.drawInteger(0, 255)) });
  }
}
