import { randomUUID } from "node:crypto";
import { addHours, subHours } from "date-fns";
import type { QuoteInput } from "../../src/features/quotes/schemas";
import { quoteEvents, quotes } from "../../src/features/quotes/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

type SampleQuote = Pick<QuoteInput, "sumInsured" | "coverage" | "city"> &
  Pick<typeof quotes.$inferInsert, "state" | "premiumOffer" | "staffNote" | "driverResponse"> & { ageInHours: number };

const AYU_QUOTES: SampleQuote[] = [
  {
    ageInHours: 52,
    sumInsured: 120_000_000,
    coverage: "comprehensive",
    city: "Jakarta Selatan",
    state: "offered",
    premiumOffer: 3_990_000,
    staffNote: "Includes towing and repairs at our partner workshops. Flood cover can be added for Rp120,000.",
  },
  {
    ageInHours: 1500,
    sumInsured: 125_000_000,
    coverage: "total_loss_only",
    city: "Jakarta Selatan",
    state: "closed",
    premiumOffer: 875_000,
    driverResponse: "no_thanks",
  },
];

const OTHER_QUOTES: SampleQuote[] = [
  { ageInHours: 2, sumInsured: 235_000_000, coverage: "comprehensive", city: "Bekasi", state: "sent" },
  { ageInHours: 20, sumInsured: 340_000_000, coverage: "comprehensive", city: "Bandung", state: "in_review" },
  {
    ageInHours: 70,
    sumInsured: 280_000_000,
    coverage: "comprehensive",
    city: "Depok",
    state: "offered",
    premiumOffer: 6_020_000,
    driverResponse: "contact_me",
  },
  { ageInHours: 7, sumInsured: 160_000_000, coverage: "total_loss_only", city: "Bogor", state: "sent" },
];

async function insertQuote(
  { db, now }: Context,
  staffId: string,
  { user, vehicle }: SampleAccounts["otherDrivers"][number],
  { ageInHours, ...values }: SampleQuote,
): Promise<void> {
  const quoteId = randomUUID();
  const createdAt = subHours(now, ageInHours);
  const { premiumOffer, staffNote, driverResponse } = values;
  await db.insert(quotes).values({
    ...vehicle,
    ...values,
    id: quoteId,
    vehicleId: vehicle.id,
    driverName: user.name,
    phone: user.phone,
    createdAt,
  });

  const events: Omit<typeof quoteEvents.$inferInsert, "quoteId" | "at">[] = [{ type: "sent" }];
  if (values.state !== "sent") events.push({ type: "in_review", staffId });
  if (premiumOffer) events.push({ type: "offered", staffId, premiumOffer, note: staffNote });
  if (driverResponse) events.push({ type: driverResponse });
  await db
    .insert(quoteEvents)
    .values(events.map((event, index) => ({ ...event, quoteId, at: addHours(createdAt, index * 3) })));
}

export async function insertSampleQuotes(
  context: Context,
  { staffId, ayu, brio, otherDrivers }: SampleAccounts,
): Promise<void> {
  for (const quote of AYU_QUOTES) await insertQuote(context, staffId, { user: ayu, vehicle: brio }, quote);
  for (const [index, driver] of otherDrivers.entries()) {
    const quote = OTHER_QUOTES[index];
    if (quote) await insertQuote(context, staffId, driver, quote);
  }
}
