import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { dataDirectory } from "../../paths";
import { PROVIDER_CATEGORIES } from "./categories";
import type { ProviderPlace } from "./tables";

const seedRowSchema = z.object({
  category: z.enum(PROVIDER_CATEGORIES),
  name: z.string(),
  address: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

export const seedPlaces: ProviderPlace[] = seedRowSchema
  .array()
  .parse(parse(readFileSync(path.join(dataDirectory, "seedPlaces.csv")), { columns: true }))
  .map((row) => ({ ...row, id: `seed/${row.name}`, phone: null }));
