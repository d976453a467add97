import { matchVehicles } from "./vehicleMatching";

const VEHICLES = [
  { id: "avanza", plate: "B 12 AB" },
  { id: "brio", plate: "B 12 ABC" },
];

it("matches a name by the longest plate in it", () => {
  expect(matchVehicles(["Honda (b12abc)"], VEHICLES, "avanza").get("Honda (b12abc)")).toBe("brio");
});

it("preselects the active vehicle for a file with one vehicle", () => {
  expect(matchVehicles(["truck"], VEHICLES, "avanza").get("truck")).toBe("avanza");
});

it("leaves several unknown vehicles to the driver", () => {
  expect([...matchVehicles(["truck", "van"], VEHICLES, "avanza").values()]).toEqual([null, null]);
});
