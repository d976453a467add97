import { suggestMakes, suggestModels } from "./vehicleCatalog";

describe("suggestMakes", () => {
  it("offers the most common makes for an empty field", () => {
    expect(suggestMakes("").slice(0, 3)).toEqual(["Toyota", "Daihatsu", "Honda"]);
  });

  it("ranks a prefix match before a match inside a name", () => {
    expect(suggestMakes("da").slice(0, 3)).toEqual(["Daihatsu", "Datsun", "Honda"]);
  });

  it("offers nothing once the make is complete", () => {
    expect(suggestMakes("Toyota")).toEqual([]);
  });
});

describe("suggestModels", () => {
  it("ignores case, spaces and hyphens", () => {
    expect(suggestModels(" honda", "hrv")).toEqual(["HR-V"]);
  });

  it("offers nothing for an unknown make", () => {
    expect(suggestModels("Timor", "")).toEqual([]);
  });
});
