import { randomUUID } from "node:crypto";
import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { expenses } from "../../src/features/sync/tables";
import { reserveVersions } from "../../src/features/sync/versions";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

type SampleExpense = Pick<
  typeof expenses.$inferInsert,
  "category" | "amount" | "odometerKm" | "liters" | "fullTank" | "note"
> & { daysAgo: number };

const PRICE_PER_LITER = 13_000;
const FILL_DISTANCES_KM = [400, 415, 372, 438, 391, 426, 384];
const FILL_KM_PER_LITER = [12.4, 12.2, 11.8, 13.1, 12.5, 12.9, 11.9];

const AVANZA_UPKEEP: SampleExpense[] = [
  { daysAgo: 4, category: "service", amount: 280_000, odometerKm: 47_950, note: "Oil change" },
  { daysAgo: 6, category: "wash", amount: 100_000 },
  { daysAgo: 19, category: "other", amount: 164_500, note: "Toll to Bandung" },
  { daysAgo: 27, category: "service", amount: 785_000, note: "Brake service" },
  { daysAgo: 35, category: "wash", amount: 120_000 },
  { daysAgo: 58, category: "wash", amount: 75_000 },
  { daysAgo: 64, category: "parts", amount: 185_000, note: "Wiper blades" },
  { daysAgo: 88, category: "wash", amount: 150_000, note: "Wash and wax" },
  { daysAgo: 116, category: "service", amount: 560_000, note: "Tune-up" },
  { daysAgo: 121, category: "wash", amount: 100_000 },
  { daysAgo: 149, category: "wash", amount: 100_000 },
  { daysAgo: 183, category: "parts", amount: 940_000, note: "New battery" },
  { daysAgo: 212, category: "service", amount: 275_000, note: "Oil change" },
];

const BRIO_UPKEEP: SampleExpense[] = [
  { daysAgo: 16, category: "wash", amount: 60_000 },
  { daysAgo: 73, category: "parts", amount: 1_380_000, note: "Two front tires" },
];

/** Full tanks at regular intervals, counted back from the latest one. */
function buildFills(plan: {
  lastKm: number;
  count: number;
  intervalDays: number;
  economyFactor: number;
}): SampleExpense[] {
  let odometerKm = plan.lastKm;
  return Array.from({ length: plan.count }, (_, index) => {
    const distanceKm = FILL_DISTANCES_KM[index % FILL_DISTANCES_KM.length] ?? 0;
    const kmPerLiter = (FILL_KM_PER_LITER[index % FILL_KM_PER_LITER.length] ?? 1) * plan.economyFactor;
    const liters = Number((distanceKm / kmPerLiter).toFixed(1));
    const amount = Math.round((liters * PRICE_PER_LITER) / 1000) * 1000;
    const fill = { daysAgo: index * plan.intervalDays, odometerKm, liters, amount };
    odometerKm -= distanceKm;
    return { ...fill, category: "fuel", fullTank: true };
  });
}

export async function insertSampleExpenses({ db, now }: Context, { ayu, avanza, brio }: SampleAccounts): Promise<void> {
  const avanzaFills = buildFills({ lastKm: 48_210, count: 18, intervalDays: 13, economyFactor: 1 });
  const brioFills = buildFills({ lastKm: 74_860, count: 7, intervalDays: 31, economyFactor: 1.3 });
  const samples = [
    ...[...avanzaFills, ...AVANZA_UPKEEP].map((sample) => ({ ...sample, vehicleId: avanza.id })),
    ...[...brioFills, ...BRIO_UPKEEP].map((sample) => ({ ...sample, vehicleId: brio.id })),
  ];
  const firstVersion = await reserveVersions(db, ayu.id, samples.length);
  await db.insert(expenses).values(
    samples.map(({ daysAgo, ...sample }, index) => ({
      ...sample,
      id: randomUUID(),
      userId: ayu.id,
      date: addCalendarDays(getCalendarDate(now, "WIB"), -daysAgo),
      updatedAt: now.getTime(),
      version: firstVersion + index,
    })),
  );
}
