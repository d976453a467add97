import { eraseExpiredPositions, getEnclosingRegion, hasMovedEnough } from "./friendPositions";

const KEMANG = { lat: -6.2607, lng: 106.8137 };
const member = {
  userId: "budi",
  name: "Budi",
  isOwner: false,
  isSelf: false,
  shareUntil: "2027-01-10T11:00:00Z",
  position: { ...KEMANG, at: "2027-01-10T10:30:00Z" },
};

it.each([
  ["49 m north", { ...KEMANG, lat: KEMANG.lat + 0.00044 }, false],
  ["51 m north", { ...KEMANG, lat: KEMANG.lat + 0.00046 }, true],
  ["52 m east", { ...KEMANG, lng: KEMANG.lng + 0.00047 }, true],
])("after moving %s, hasMovedEnough matches the 50 m rule", (_description, point, expected) => {
  expect(hasMovedEnough(KEMANG, point)).toBe(expected);
});

it("keeps a position until sharing ends", () => {
  expect(eraseExpiredPositions([member], new Date("2027-01-10T10:59:59Z"))).toEqual([member]);
});

it("erases a position when sharing ends", () => {
  expect(eraseExpiredPositions([member], new Date(member.shareUntil))).toMatchObject([{ position: null }]);
});

it("centers the region between the points, with a margin", () => {
  const region = getEnclosingRegion([
    { lat: -6, lng: 106 },
    { lat: -7, lng: 108 },
  ]);

  expect(region).toEqual({ lat: -6.5, lng: 107, latDelta: 1.7, lngDelta: 3.4 });
});
