import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Chance = ReturnType<typeof seededChance>;

export function seededChance(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) =>
    low + uniformFloat64(generator) * (high - low);
  return {
    between,
    happens: (probability: number) => between(0, 1) < probability,
    /** Whole milliseconds, with each order of magnitude as likely as the next. */
    span: (low: number, high: number) =>
      Math.round(Math.exp(between(Math.log(low), Math.log(high)))),
    oneOf: <Item>(items: readonly Item[]) =>
      items[Math.floor(between(0, items.length))] as Item,
  };
}
