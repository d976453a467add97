import { afterEach, describe, expect, it, vi } from "vitest";
import { insurerLocations } from "../src/features/insurerLocations/tables";
import type { Place } from "../src/features/places/schemas";
import { seedPlaces } from "../src/features/places/seedPlaces";
import { findNearbyPlaces } from "../src/features/places/service";
import { places } from "../src/features/places/tables";
import { createDriver, createInsurerLocation, createPlace } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const driverClient = server.requestAs(await createDriver(server));

const BANDUNG = { lat: -6.9, lng: 107.613 };
const JAKARTA = { lat: -6.2146, lng: 106.8451 };
const KEMANG = { lat: -6.26, lng: 106.81 };

afterEach(async () => {
  await server.pool.query("truncate places");
  await server.db.delete(insurerLocations);
});

async function listPlaces(query: object): Promise<Place[]> {
  return (await driverClient.get("/places").query(query).expect(200)).body;
}

/** Spreads gas stations evenly over a square, with a low-discrepancy sequence. */
async function insertSpreadPlaces(placeCount: number, spanDegrees: number) {
  await server.pool.query(
    `insert into places (id, category, name, lat, lng)
     select 'node/' || n, 'gas_station', 'SPBU ' || n,
       $2::float + $4::float * (n * 0.7548776662 % 1 - 0.5), $3::float + $4::float * (n * 0.5698402910 % 1 - 0.5)
     from generate_series(1, $1) n`,
    [placeCount, BANDUNG.lat, BANDUNG.lng, spanDegrees],
  );
}

/** The spherical law of cosines, as a check that is independent of the server's formula. */
function getCentralAngle(from: typeof BANDUNG, to: typeof BANDUNG) {
  const [fromLat, toLat, lngDelta] = [from.lat, to.lat, to.lng - from.lng].map((degrees) => (degrees * Math.PI) / 180);
  return Math.acos(Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDelta));
}

describe("provider places", () => {
  it.each([300, 3000])("returns the first 20 of a brute-force distance sort of %i places", async (placeCount) => {
    await insertSpreadPlaces(placeCount, 0.2);
    const expectedIds = (await server.db.select().from(places))
      .sort((first, second) => getCentralAngle(BANDUNG, first) - getCentralAngle(BANDUNG, second))
      .slice(0, 20)
      .map(({ id }) => id);

    const results = await listPlaces({ ...BANDUNG, category: "gas_station" });

    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  });

  it("omits a place in the corner of the bounding box, beyond 5 km", async () => {
    await createPlace(server, { lat: BANDUNG.lat + 0.04, lng: BANDUNG.lng + 0.04 });
    const inside = await createPlace(server, { lat: BANDUNG.lat + 0.04 });

    const results = await listPlaces({ ...BANDUNG, category: "gas_station" });

    expect(results).toMatchObject([{ id: inside.id, distanceMeters: 4448, source: "provider", isApproximate: false }]);
  });

  it("omits other categories", async () => {
    await createPlace(server, { category: "police" });

    expect(await listPlaces({ ...BANDUNG, category: "gas_station" })).toEqual([]);
  });

  it("uses the index with 200,000 places", { timeout: 120_000 }, async () => {
    await insertSpreadPlaces(200_000, 4);
    await server.pool.query("analyze places");
    const querySpy = vi.spyOn(server.pool, "query");
    await findNearbyPlaces(server.db, { ...BANDUNG, category: "gas_station", radius: 5000 });
    const calls = querySpy.mock.calls as unknown as [{ text?: string }, unknown[]][];
    const [[statement, parameters]] = calls.filter(([{ text }]) => text?.includes('from "places"'));
    querySpy.mockRestore();

    const plan = await server.pool.query(`explain ${statement.text}`, parameters);

    expect(JSON.stringify(plan.rows)).toContain("places_category_lat_lng_index");
  });
});

describe("keyword search", () => {
  it.each(["apotek", "Pharmacy", "pharm"])("finds a category by %s", async (keyword) => {
    await createPlace(server, { category: "pharmacy", name: "Kimia Farma" });
    await createPlace(server, { category: "atm", name: "BRI" });

    expect(await listPlaces({ ...BANDUNG, category: "other", keyword })).toMatchObject([{ name: "Kimia Farma" }]);
  });

  it("finds a place by a part of its name", async () => {
    await createPlace(server, { category: "restaurant", name: "Warung Bu Imas" });

    expect(await listPlaces({ ...BANDUNG, category: "other", keyword: "bu imas" })).toHaveLength(1);
  });

  it("treats % as text", async () => {
    await createPlace(server);

    expect(await listPlaces({ ...BANDUNG, category: "other", keyword: "%" })).toEqual([]);
  });

  it("requires a keyword for the other category", async () => {
    const response = await driverClient.get("/places").query({ ...BANDUNG, category: "other" });

    expect(response.body.errors).toMatchObject([{ field: "keyword", code: "required" }]);
  });
});

describe("seed places", () => {
  it.each(["hospital", "gas_station", "supermarket", "police"])("serves %s with no import", async (category) => {
    const [nearest] = await listPlaces({ ...KEMANG, category });

    expect(nearest).toMatchObject({ category, source: "provider", isApproximate: true, phone: null });
  });

  it("finds malls by keyword", async () => {
    const [nearest] = await listPlaces({ ...JAKARTA, category: "other", keyword: "mal" });

    expect(nearest.name).toBe("Kota Kasablanka");
  });

  it("has unique IDs", () => {
    expect(new Set(seedPlaces.map(({ id }) => id)).size).toBe(seedPlaces.length);
  });
});

describe("insurer places", () => {
  it("lists the branches that staff keep", async () => {
    const { id } = await createInsurerLocation(server);
    await createInsurerLocation(server, { kind: "service_center" });

    expect(await listPlaces({ ...KEMANG, category: "branch" })).toMatchObject([{ id, source: "insurer" }]);
  });

  it("omits an archived branch", async () => {
    await createInsurerLocation(server, { isArchived: true });

    expect(await listPlaces({ ...KEMANG, category: "branch" })).toEqual([]);
  });
});

it.each(["", "91", "north"])("rejects lat=%j", async (lat) => {
  const response = await driverClient.get("/places").query({ ...BANDUNG, lat, category: "police" });

  expect(response.status).toBe(422);
});

it("accepts a position at the pole", async () => {
  expect(await listPlaces({ lat: 90, lng: 180, category: "police" })).toEqual([]);
});

describe("city search", () => {
  it.each([
    ["bandung", "Bandung", "Jawa Barat"],
    ["Surabaya", "Surabaya", "Jawa Timur"],
    ["Solo", "Surakarta (Solo)", "Jawa Tengah"],
    ["jogja", "Yogyakarta", "DI Yogyakarta"],
    ["Tangerang Selatan", "Tangerang Selatan", "Banten"],
    ["Palangka Raya", "Palangkaraya", "Kalimantan Tengah"],
    ["Kota Bogor", "Bogor", "Jawa Barat"],
    ["Jakarta Selatan", "Jakarta", "DKI Jakarta"],
    ["", "Jakarta", "DKI Jakarta"],
  ])("ranks first for %j: %s, %s", async (search, name, province) => {
    const response = await driverClient.get("/cities").query({ search });

    expect(response.body[0]).toMatchObject({ name, province });
  });

  it("finds no city outside Indonesia", async () => {
    expect((await driverClient.get("/cities").query({ search: "London" })).body).toEqual([]);
  });
});
