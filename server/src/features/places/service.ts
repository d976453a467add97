import { and, between, eq, ilike, inArray, or, type AnyColumn, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";
import { buildContainsPattern } from "../../db/search";
import { insurerLocations } from "../insurerLocations/tables";
import { findCategoriesByKeyword, PROVIDER_CATEGORIES, type ProviderCategory } from "./categories";
import { buildDistanceOrder, getBoundingBox, getDistanceMeters, isInBoundingBox } from "./geometry";
import type { Place, PlaceQuery } from "./schemas";
import { seedPlaces } from "./seedPlaces";
import { places, replacedSeedPlaces } from "./tables";

const MAX_PROVIDER_RESULT_COUNT = 20;
const INNER_RADIUS_RATIO = 0.3;

type Candidate = Omit<Place, "distanceMeters">;

/** A provider place matches if it has one of `categories`, or if its name contains `nameText`. */
interface ProviderFilter {
  categories: ProviderCategory[];
  nameText?: string;
}

function buildAreaCondition(table: { lat: AnyColumn; lng: AnyColumn }, query: PlaceQuery): SQL | undefined {
  const { south, north, west, east } = getBoundingBox([query], query.radius);
  return and(between(table.lat, south, north), between(table.lng, west, east));
}

async function findInsurerPlaces(
  db: Database,
  query: PlaceQuery,
  category: "branch" | "service_center",
): Promise<Candidate[]> {
  const rows = await db
    .select()
    .from(insurerLocations)
    .where(
      and(
        eq(insurerLocations.kind, category),
        eq(insurerLocations.isArchived, false),
        buildAreaCondition(insurerLocations, query),
      ),
    );
  return rows.map((row) => ({ ...row, category, source: "insurer", isApproximate: false }));
}

async function findImportedPlaces(db: Database, query: PlaceQuery, filter: ProviderFilter): Promise<Candidate[]> {
  const categoryCondition = inArray(places.category, filter.categories);
  const filterCondition = filter.nameText
    ? and(
        // The index starts with the category, so a search by name lists them all.
        inArray(places.category, PROVIDER_CATEGORIES),
        or(categoryCondition, ilike(places.name, buildContainsPattern(filter.nameText))),
      )
    : categoryCondition;
  const rows = await db
    .select()
    .from(places)
    .where(and(filterCondition, buildAreaCondition(places, query)))
    .orderBy(buildDistanceOrder(query, places), places.id)
    .limit(MAX_PROVIDER_RESULT_COUNT);
  return rows.map((row) => ({ ...row, source: "provider", isApproximate: false }));
}

async function findSeedPlaces(db: Database, query: PlaceQuery, filter: ProviderFilter): Promise<Candidate[]> {
  const area = getBoundingBox([query], query.radius);
  const nameText = filter.nameText?.toLowerCase();
  const matches = seedPlaces
    .filter((place) => isInBoundingBox(place, area))
    .filter(
      ({ category, name }) =>
        filter.categories.includes(category) || (nameText && name.toLowerCase().includes(nameText)),
    );
  if (matches.length === 0) return [];

  const replacedIds = new Set((await db.select().from(replacedSeedPlaces)).map(({ id }) => id));
  return matches
    .filter(({ id }) => !replacedIds.has(id))
    .map((place) => ({ ...place, source: "provider", isApproximate: true }));
}

function rankByDistance(candidates: Candidate[], query: PlaceQuery): Place[] {
  return candidates
    .map((candidate) => ({ ...candidate, distanceMeters: getDistanceMeters(query, candidate) }))
    .filter(({ distanceMeters }) => distanceMeters <= query.radius)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map((place) => ({ ...place, distanceMeters: Math.round(place.distanceMeters) }));
}

async function findProviderPlaces(db: Database, query: PlaceQuery, filter: ProviderFilter): Promise<Place[]> {
  const candidates = await Promise.all([findImportedPlaces(db, query, filter), findSeedPlaces(db, query, filter)]);
  return rankByDistance(candidates.flat(), query).slice(0, MAX_PROVIDER_RESULT_COUNT);
}

/** Returns the places within `query.radius`, nearest first. */
export async function findNearbyPlaces(db: Database, query: PlaceQuery): Promise<Place[]> {
  const { category, keyword = "" } = query;
  if (category === "branch" || category === "service_center") {
    return rankByDistance(await findInsurerPlaces(db, query, category), query);
  }

  const filter =
    category === "other"
      ? { categories: findCategoriesByKeyword(keyword), nameText: keyword }
      : { categories: [category] };
  // In a dense area the inner circle already holds a full result, and the database sorts far fewer rows.
  const innerPlaces = await findProviderPlaces(db, { ...query, radius: query.radius * INNER_RADIUS_RATIO }, filter);
  return innerPlaces.length === MAX_PROVIDER_RESULT_COUNT ? innerPlaces : findProviderPlaces(db, query, filter);
}
