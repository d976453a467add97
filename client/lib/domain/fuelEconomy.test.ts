import { calculateFuelEconomy, evaluateFills, type FuelRecord } from "./fuelEconomy";

/** Full fills on successive days. Each ID is the fill's index. */
function buildFills(...fills: Partial<FuelRecord>[]): FuelRecord[] {
  return fills.map((fill, index) => ({ id: `${index}`, date: `2027-01-1${index}`, fullTank: true, ...fill }));
}

function listKmPerLiter(fills: FuelRecord[]): (number | undefined)[] {
  const { kmPerLiterByExpenseId } = calculateFuelEconomy(fills);
  return fills.map(({ id }) => kmPerLiterByExpenseId.get(id));
}

describe("calculateFuelEconomy", () => {
  it("divides the distance between two full tanks by the second fill", () => {
    const fills = buildFills({ odometerKm: 10_000 }, { odometerKm: 10_400, liters: 40 });

    expect(listKmPerLiter(fills)).toEqual([undefined, 10]);
  });

  it("adds a partial fill to the next full tank", () => {
    const fills = buildFills(
      { odometerKm: 10_000 },
      { odometerKm: 10_200, liters: 10, fullTank: false },
      { odometerKm: 10_500, liters: 30 },
    );

    expect(listKmPerLiter(fills)).toEqual([undefined, undefined, 12.5]);
  });

  it("counts a partial fill that has no odometer reading", () => {
    const fills = buildFills({ odometerKm: 5000 }, { liters: 20, fullTank: false }, { odometerKm: 5600, liters: 30 });

    expect(listKmPerLiter(fills)).toEqual([undefined, undefined, 12]);
  });

  it("averages total distance over total liters", () => {
    const fills = buildFills({ odometerKm: 0 }, { odometerKm: 100, liters: 5 }, { odometerKm: 600, liters: 50 });

    expect(calculateFuelEconomy(fills).averageKmPerLiter).toBe(600 / 55);
  });

  it("skips the interval with a missed fill", () => {
    const fills = buildFills(
      { odometerKm: 1000 },
      { odometerKm: 1400, liters: 40 },
      { odometerKm: 2300, liters: 40, isPreviousFillMissed: true },
      { odometerKm: 2700, liters: 32 },
    );

    expect(listKmPerLiter(fills)).toEqual([undefined, 10, undefined, 12.5]);
    expect(calculateFuelEconomy(fills).averageKmPerLiter).toBe(800 / 72);
  });

  it("orders the fills of one day by odometer reading", () => {
    const fills = buildFills(
      { date: "2027-01-10", enteredAt: 1, odometerKm: 8400, liters: 32 },
      { date: "2027-01-10", enteredAt: 2, odometerKm: 8000 },
    );

    expect(listKmPerLiter(fills)).toEqual([12.5, undefined]);
  });

  it("keeps a same-day partial fill without a reading in the order of entry", () => {
    const fills = buildFills(
      { date: "2027-01-10", enteredAt: 1, odometerKm: 5000, liters: 35 },
      { date: "2027-01-10", enteredAt: 2, liters: 20, fullTank: false },
      { odometerKm: 5600, liters: 30 },
    );

    expect(listKmPerLiter(fills)).toEqual([undefined, undefined, 12]);
  });

  it("skips both intervals around a reading that went backwards", () => {
    const fills = buildFills(
      { odometerKm: 10_000 },
      { odometerKm: 10_500, liters: 40 },
      { odometerKm: 9000, liters: 30 },
      { odometerKm: 11_300, liters: 32 },
    );

    expect(listKmPerLiter(fills)).toEqual([undefined, 12.5, undefined, undefined]);
    expect(calculateFuelEconomy(fills).averageKmPerLiter).toBe(12.5);
  });

  it("accepts expenses in any order", () => {
    const fills = buildFills({ odometerKm: 10_000 }, { odometerKm: 10_400, liters: 40 }).reverse();

    expect(listKmPerLiter(fills)).toEqual([10, undefined]);
  });

  it.each([{ isSecondFuel: true }, { category: "service" }])("ignores an expense with %j", (fields) => {
    const fills = buildFills(
      { odometerKm: 10_000 },
      { odometerKm: 10_100, liters: 25, ...fields },
      { odometerKm: 10_400, liters: 40 },
    );

    expect(listKmPerLiter(fills)).toEqual([undefined, undefined, 10]);
  });

  it("has no average before the second full tank", () => {
    expect(calculateFuelEconomy(buildFills({ odometerKm: 10_000, liters: 40 })).averageKmPerLiter).toBeNull();
  });
});

describe("evaluateFills", () => {
  it.each([
    ["partial_fill", { odometerKm: 1400, liters: 10, fullTank: false }],
    ["missed_fill", { odometerKm: 1400, liters: 40, isPreviousFillMissed: true }],
    ["missing_liters", { odometerKm: 1400 }],
    ["missing_odometer", { liters: 40 }],
    ["odometer_not_increasing", { odometerKm: 1000, liters: 40 }],
    ["second_fuel", { odometerKm: 1400, liters: 40, isSecondFuel: true }],
  ])("gives the reason %s", (reason, fill) => {
    expect(evaluateFills(buildFills({ odometerKm: 1000 }, fill)).get("1")).toEqual({ reason });
  });

  it("gives no figure after a full tank without a reading", () => {
    const fills = buildFills({ odometerKm: 1000 }, { liters: 40 }, { odometerKm: 1800, liters: 40 });

    expect(evaluateFills(fills).get("2")).toEqual({ reason: "previous_odometer_invalid" });
  });
});
