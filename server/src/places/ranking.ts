/**
 * A town's own name counts as this many times its population. So "par" gives Paris before
 * Perth, which is "Parth" somewhere, while "Roma" still gives Rome before Roma in Lesotho.
 */
const OWN_NAME_FACTOR = 50;

export const nameWeight = (population: number, isOwnName: boolean) =>
  (population + 1) * (isOwnName ? OWN_NAME_FACTOR : 1);

/**
 * Names are stored in tiers of weight, and a search goes down them until it has enough. A
 * one-letter prefix therefore reads a few hundred names instead of a hundred thousand.
 */
export const TIERS = [7, 6, 5, 4, 3];

export const tierOf = (weight: number) =>
  TIERS.find(tier => weight >= 10 ** tier) ?? Math.min(...TIERS);
