import { rankSavedPlaces } from "./savedPlaces";

const ORIGIN = { lat: -6, lng: 106 };
const buildPlace = (id: string, lat: number) => ({ id, lat, lng: 106, distanceMeters: 0 });

it("measures and orders places from the new origin", () => {
  const places = rankSavedPlaces([buildPlace("far", -6.02), buildPlace("near", -6.01)], ORIGIN);

  expect(places).toMatchObject([{ id: "near", distanceMeters: expect.closeTo(1112, -1) }, { id: "far" }]);
});

it("lists a place of two searches once", () => {
  expect(rankSavedPlaces([buildPlace("a", -6), buildPlace("a", -6)], ORIGIN)).toHaveLength(1);
});

it("omits the places of another city", () => {
  expect(rankSavedPlaces([buildPlace("a", -7)], ORIGIN)).toEqual([]);
});
