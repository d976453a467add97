import {
  RATE_CATEGORIES,
  REGION_1_PLATE_PREFIXES,
  REGION_2_PLATE_PREFIXES,
  type RateRegion,
} from "../../../data/premiumRates";
import type { CoverageType } from "../policies/tables";

export interface PremiumRange {
  min: number;
  max: number;
}

export interface PremiumFactors {
  /** In its normalized form, `B 1234 ABC`. */
  plate: string;
  sumInsured: number;
  coverage: CoverageType;
}

function getRateRegion(plate: string): RateRegion {
  const [prefix = ""] = plate.split(" ");
  if (REGION_1_PLATE_PREFIXES.includes(prefix)) return 1;
  return REGION_2_PLATE_PREFIXES.includes(prefix) ? 2 : 3;
}

/** Returns the regulator's range for one year, without extensions or fees, in whole rupiah. */
export function estimatePremium({ plate, sumInsured, coverage }: PremiumFactors): PremiumRange {
  const category = RATE_CATEGORIES.find(({ maxSumInsured }) => sumInsured <= maxSumInsured);
  if (!category) throw new Error(`No rate category: sumInsured=${sumInsured}`);
  const [minPercent, maxPercent] = category[coverage][getRateRegion(plate)];
  return { min: Math.round((sumInsured * minPercent) / 100), max: Math.round((sumInsured * maxPercent) / 100) };
}

export function attachEstimate<Quote extends PremiumFactors>(quote: Quote): Quote & { estimate: PremiumRange } {
  return { ...quote, estimate: estimatePremium(quote) };
}
