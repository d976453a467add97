import { afterEach, describe, expect, it } from "vitest";
import { importPlaces } from "../src/features/places/importer";
import { parseOsmExport } from "../src/features/places/osmExport";
import type { PlaceQuery } from "../src/features/places/schemas";
import { findNearbyPlaces } from "../src/features/places/service";
import { places, replacedSeedPlaces } from "../src/features/places/tables";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

const YOGYAKARTA = { lat: -7.79, lng: 110.37 };

afterEach(async () => {
  await server.db.delete(places);
  await server.db.delete(replacedSeedPlaces);
});

function buildFeature(id: string | undefined, tags: object = {}, coordinates = [110.37, -7.79]) {
  return {
    type: "Feature",
    id,
    properties: { amenity: "hospital", name: "RS Contoh", ...tags },
    geometry: { type: "Point", coordinates },
  };
}

function parseFeatures(...features: unknown[]) {
  return parseOsmExport(Buffer.from(JSON.stringify({ type: "FeatureCollection", features })));
}

async function countSeedPlaces(position: typeof YOGYAKARTA, category: PlaceQuery["category"]) {
  const results = await findNearbyPlaces(server.db, { ...position, category, radius: 5000 });
  return results.filter(({ isApproximate }) => isApproximate).length;
}

describe("parsing", () => {
  const outline = [
    [110, -7],
    [110.5, -7],
    [110.5, -8],
    [110, -7],
  ];

  it.each([
    { type: "Polygon", coordinates: [outline] },
    { type: "MultiPolygon", coordinates: [[outline]] },
  ])("puts a $type at its center", (geometry) => {
    const result = parseFeatures({ ...buildFeature("way/1"), geometry });

    expect(result.places).toMatchObject([{ id: "way/1", lat: -7.5, lng: 110.25 }]);
  });

  it("takes the first valid number of a phone list", () => {
    const result = parseFeatures(buildFeature("node/1", { phone: "119;(0274) 555012;+62 274 555013" }));

    expect(result.places[0].phone).toBe("+62274555012");
  });

  it("builds the address from its parts", () => {
    const tags = { "addr:street": "Jalan Kaliurang", "addr:housenumber": "5", "addr:city": "Sleman" };

    expect(parseFeatures(buildFeature("node/1", tags)).places[0].address).toBe("Jalan Kaliurang 5, Sleman");
  });

  it("names an unnamed place after its brand", () => {
    const result = parseFeatures(buildFeature("node/1", { amenity: "fuel", name: undefined, brand: "Pertamina" }));

    expect(result.places).toMatchObject([{ category: "gas_station", name: "Pertamina" }]);
  });

  it("reports each skipped feature with its reason", () => {
    const result = parseFeatures(
      buildFeature("node/1"),
      buildFeature("node/1"),
      buildFeature("node/2", { name: " " }),
      buildFeature("node/3", { amenity: "bench" }),
      buildFeature("node/4", {}, [-7.79, 110.37]),
      null,
    );

    expect(result.skippedFeatures).toEqual([
      { label: "node/1", reason: "duplicate" },
      { label: "node/2", reason: "no name" },
      { label: "node/3", reason: "unsupported tags" },
      { label: "node/4", reason: "invalid geometry" },
      { label: "feature 6", reason: "invalid feature" },
    ]);
  });

  it("accepts a byte order mark", () => {
    expect(parseOsmExport(Buffer.from('\uFEFF{"type":"FeatureCollection","features":[]}')).places).toEqual([]);
  });

  it("rejects Overpass JSON and names the expected format", () => {
    expect(() => parseOsmExport(Buffer.from('{"elements":[]}'))).toThrow("GeoJSON FeatureCollection");
  });
});

describe("importing", () => {
  const yogyakartaHospitals = parseFeatures(
    buildFeature("node/1", {}, [110.35, -7.81]),
    buildFeature("node/2", {}, [110.39, -7.76]),
  ).places;

  it.each(["node/1", undefined])("adds nothing on a second run with id=%s", async (id) => {
    await importPlaces(server.db, parseFeatures(buildFeature(id)).places);

    const summary = await importPlaces(server.db, parseFeatures(buildFeature(id, { name: "RS Baru" })).places);

    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(await server.db.select().from(places)).toMatchObject([{ name: "RS Baru" }]);
  });

  it("replaces the seed places of its area and category", async () => {
    await importPlaces(server.db, yogyakartaHospitals);

    expect(await countSeedPlaces(YOGYAKARTA, "hospital")).toBe(0);
  });

  it("keeps the seed places of another category", async () => {
    await importPlaces(server.db, yogyakartaHospitals);

    expect(await countSeedPlaces(YOGYAKARTA, "police")).toBe(3);
  });

  it("keeps the seed places of a city between two imported cities", async () => {
    const result = parseFeatures(buildFeature("node/1", {}, [106.8, -6.2]), buildFeature("node/2", {}, [112.6, -8]));

    await importPlaces(server.db, result.places);

    expect(await countSeedPlaces(YOGYAKARTA, "hospital")).toBe(4);
  });

  it("deletes earlier imports when replacing all", async () => {
    await importPlaces(server.db, yogyakartaHospitals);

    await importPlaces(server.db, parseFeatures(buildFeature("node/3")).places, { isReplacingAll: true });

    expect(await server.db.select().from(places)).toMatchObject([{ id: "node/3" }]);
  });
});
