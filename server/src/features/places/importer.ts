import { sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { PROVIDER_CATEGORIES } from "./categories";
import { getBoundingBox, getDistanceMeters, isInBoundingBox } from "./geometry";
import { seedPlaces } from "./seedPlaces";
import { places, replacedSeedPlaces, type ProviderPlace } from "./tables";

const INSERT_BATCH_SIZE = 1000;
const SEED_ACCURACY_METERS = 300;
// The bounding box of an export with two distant cities also spans the cities between them, which keep their seed places.
const MAX_COVERAGE_GAP_METERS = 5000;

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  replacedSeedCount: number;
}

function findCoveredSeedPlaces(importedPlaces: ProviderPlace[]): ProviderPlace[] {
  return PROVIDER_CATEGORIES.flatMap((category) => {
    const categoryPlaces = importedPlaces.filter((place) => place.category === category);
    const area = getBoundingBox(categoryPlaces, SEED_ACCURACY_METERS);
    return seedPlaces
      .filter((seedPlace) => seedPlace.category === category && isInBoundingBox(seedPlace, area))
      .filter((seedPlace) =>
        categoryPlaces.some((place) => getDistanceMeters(seedPlace, place) <= MAX_COVERAGE_GAP_METERS),
      );
  });
}

async function upsertPlaces(db: Database, batch: ProviderPlace[]): Promise<void> {
  await db
    .insert(places)
    .values(batch)
    .onConflictDoUpdate({
      target: places.id,
      set: {
        category: sql`excluded.category`,
        name: sql`excluded.name`,
        address: sql`excluded.address`,
        phone: sql`excluded.phone`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
      },
    });
}

/** Adds or updates places by ID, in one transaction. `isReplacingAll` first deletes the result of every earlier import. */
export function importPlaces(
  database: Database,
  importedPlaces: ProviderPlace[],
  { isReplacingAll = false } = {},
): Promise<ImportSummary> {
  const coveredSeedPlaces = findCoveredSeedPlaces(importedPlaces);
  return database.transaction(async (db) => {
    if (isReplacingAll) {
      await db.delete(places);
      await db.delete(replacedSeedPlaces);
    }
    const previousCount = await db.$count(places);
    for (let start = 0; start < importedPlaces.length; start += INSERT_BATCH_SIZE) {
      await upsertPlaces(db, importedPlaces.slice(start, start + INSERT_BATCH_SIZE));
    }
    if (coveredSeedPlaces.length > 0)
      await db.insert(replacedSeedPlaces).values(coveredSeedPlaces).onConflictDoNothing();

    const addedCount = (await db.$count(places)) - previousCount;
    return {
      addedCount,
      updatedCount: importedPlaces.length - addedCount,
      replacedSeedCount: coveredSeedPlaces.length,
    };
  });
}
