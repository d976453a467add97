import { calculateOdometerKm, findHigherPreviousKm } from "./odometer";

function buildReading(day: number, odometerKm: number | null) {
  return { id: `${day}-${odometerKm}`, date: `2027-01-${day}`, odometerKm };
}

describe("calculateOdometerKm", () => {
  it("rises with a newer reading", () => {
    expect(calculateOdometerKm(5000, [buildReading(10, 5100), buildReading(11, null)])).toBe(5100);
  });

  it("stays at the newer reading after a backdated one", () => {
    expect(calculateOdometerKm(5000, [buildReading(11, 5100), buildReading(10, 5050)])).toBe(5100);
  });

  it("recovers from a typo that was too high", () => {
    expect(calculateOdometerKm(5000, [buildReading(10, 51_000), buildReading(11, 5200)])).toBe(5200);
  });

  it("never falls below the reading in the vehicle form", () => {
    expect(calculateOdometerKm(5000, [buildReading(10, 4000)])).toBe(5000);
  });
});

describe("findHigherPreviousKm", () => {
  it("reports the previous reading when the new one is lower", () => {
    const expenses = [buildReading(10, 10_000), buildReading(11, 10_500)];

    expect(findHigherPreviousKm(buildReading(12, 9000), expenses)).toBe(10_500);
  });

  it("accepts a backdated reading below a later one", () => {
    expect(findHigherPreviousKm(buildReading(10, 5050), [buildReading(11, 5100)])).toBeNull();
  });

  it("accepts the readings of one day in any order", () => {
    expect(findHigherPreviousKm(buildReading(10, 8000), [buildReading(10, 8400)])).toBeNull();
  });

  it("ignores the expense that is being edited", () => {
    const saved = buildReading(10, 51_000);

    expect(findHigherPreviousKm({ ...saved, date: "2027-01-11", odometerKm: 5100 }, [saved])).toBeNull();
  });
});
