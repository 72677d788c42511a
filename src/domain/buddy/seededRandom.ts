import hashString from '@emotion/hash';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const HASH_RADIX = 36;

/**
 * Returns an integer from `min` to `max`, inclusive. The result depends only on
 * the arguments, so one draw never shifts another. `label` names the draw, such
 * as `steps:2027-01-08`.
 */
export function drawInteger(
  seed: number,
  label: string,
  min: number,
  max: number
): number {
  const hash = parseInt(hashString(`${seed}:${label}`), HASH_RADIX);
  const generator = xoroshiro128plus(hash);
  // The first outputs after seeding are poorly mixed; jump() advances past them.
  generator.jump();
  return uniformInt(generator, min, max);
}

/** Returns the element at `position` of a cycle that starts at a seeded offset. */
export function selectFromCycle<Item>(
  items: readonly Item[],
  seed: number,
  label: string,
  position: number
): Item {
  const offset = drawInteger(seed, label, 0, items.length - 1);
  const item = items[(offset + position) % items.length];
  if (item === undefined) {
    throw new RangeError(
      `Cycle "${label}" has no item at position ${position}`
    );
  }
  return item;
}
