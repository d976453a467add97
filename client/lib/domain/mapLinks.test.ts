import { buildDirectionsUrl, buildMapSearchUrl } from "./mapLinks";

const PLACE = { name: "RS A&B (IGD)", address: "Jl. Dago", lat: -6.9, lng: 107.6 };

it.each([
  ["ios", "https://maps.apple.com/?daddr=-6.9,107.6&dirflg=d"],
  ["android", "geo:-6.9,107.6?q=-6.9,107.6(RS%20A%26B%20%28IGD%29)"],
])("passes an exact place by coordinates on %s", (platform, expectedUrl) => {
  expect(buildDirectionsUrl(platform, PLACE)).toBe(expectedUrl);
});

it.each([
  ["ios", "https://maps.apple.com/?daddr=RS%20A%26B%20%28IGD%29%2C%20Jl.%20Dago&dirflg=d"],
  ["android", "geo:-6.9,107.6?q=RS%20A%26B%20%28IGD%29%2C%20Jl.%20Dago"],
])("passes an approximate place by name and address on %s", (platform, expectedUrl) => {
  expect(buildDirectionsUrl(platform, { ...PLACE, isApproximate: true })).toBe(expectedUrl);
});

it.each([
  ["ios", "https://maps.apple.com/?q=Rumah%20sakit&sll=-6.9,107.6"],
  ["android", "geo:-6.9,107.6?q=Rumah%20sakit"],
])("searches around a position on %s", (platform, expectedUrl) => {
  expect(buildMapSearchUrl(platform, "Rumah sakit", PLACE)).toBe(expectedUrl);
});
