import { clusterPoints } from "./markerClusters";

const POINTS = [
  { id: "a", lat: -6.2, lng: 106.8 },
  { id: "b", lat: -6.201, lng: 106.801 },
  { id: "c", lat: -6.25, lng: 106.8 },
];

function listClusterIds(radiusDegrees: number) {
  return clusterPoints(POINTS, radiusDegrees).map(({ points }) => points.map(({ id }) => id));
}

it("groups the points within the radius", () => {
  expect(listClusterIds(0.005)).toEqual([["a", "b"], ["c"]]);
});

it("separates the points at a smaller radius", () => {
  expect(listClusterIds(0.0005)).toEqual([["a"], ["b"], ["c"]]);
});

it("keeps a cluster at its first point", () => {
  expect(clusterPoints(POINTS, 1)).toMatchObject([{ lat: -6.2, lng: 106.8 }]);
});
