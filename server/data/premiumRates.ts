// Premium bands for passenger cars from the regulator's circular SEOJK 6/2017, compiled from secondary sources.

/** The lowest and highest yearly premium, in percent of the sum insured. */
type RateBand = readonly [minPercent: number, maxPercent: number];

export type RateRegion = 1 | 2 | 3;

interface RateCategory {
  /** Inclusive, in rupiah. */
  maxSumInsured: number;
  comprehensive: Record<RateRegion, RateBand>;
  total_loss_only: Record<RateRegion, RateBand>;
}

/** In ascending order of `maxSumInsured`. */
export const RATE_CATEGORIES: RateCategory[] = [
  {
    maxSumInsured: 125_000_000,
    comprehensive: { 1: [3.82, 4.2], 2: [3.26, 3.59], 3: [2.53, 2.78] },
    total_loss_only: { 1: [0.47, 0.56], 2: [0.65, 0.78], 3: [0.51, 0.56] },
  },
  {
    maxSumInsured: 200_000_000,
    comprehensive: { 1: [2.67, 2.94], 2: [2.47, 2.72], 3: [2.69, 2.96] },
    total_loss_only: { 1: [0.63, 0.69], 2: [0.44, 0.53], 3: [0.44, 0.48] },
  },
  {
    maxSumInsured: 400_000_000,
    comprehensive: { 1: [2.18, 2.4], 2: [2.08, 2.29], 3: [1.79, 1.97] },
    total_loss_only: { 1: [0.41, 0.46], 2: [0.38, 0.42], 3: [0.29, 0.35] },
  },
  {
    maxSumInsured: 800_000_000,
    comprehensive: { 1: [1.2, 1.32], 2: [1.2, 1.32], 3: [1.14, 1.25] },
    total_loss_only: { 1: [0.25, 0.3], 2: [0.25, 0.3], 3: [0.23, 0.27] },
  },
  {
    maxSumInsured: Infinity,
    comprehensive: { 1: [1.05, 1.16], 2: [1.05, 1.16], 3: [1.05, 1.16] },
    total_loss_only: { 1: [0.2, 0.24], 2: [0.2, 0.24], 3: [0.2, 0.24] },
  },
];

/** Sumatra and its islands. */
export const REGION_1_PLATE_PREFIXES = ["BA", "BB", "BD", "BE", "BG", "BH", "BK", "BL", "BM", "BN", "BP"];

/** Jakarta, West Java and Banten. Every other prefix is in region 3. */
export const REGION_2_PLATE_PREFIXES = ["A", "B", "D", "E", "F", "T", "Z"];
