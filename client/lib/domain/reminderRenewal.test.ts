import type { Reminder } from "./reminder";
import { chooseDueDate, listPlateReplacementDates, planRenewal } from "./reminderRenewal";

const TODAY = "2027-01-10";
const REMINDER: Reminder = {
  id: "reminder-1",
  vehicleId: null,
  type: "registration",
  title: "Vehicle tax",
  dueDate: "2027-01-31",
  noticeDays: [7],
  repeatMonths: 12,
  anchorDay: 31,
  policyId: null,
};

function advanceReminder(reminder: Reminder): Reminder {
  const renewal = planRenewal(reminder, TODAY);
  if (renewal.kind !== "advance") throw new Error(`Expected kind=advance: kind=${renewal.kind}`);
  return { ...reminder, ...renewal.change };
}

describe("planRenewal", () => {
  it("adds the interval to the due date", () => {
    expect(advanceReminder(REMINDER).dueDate).toBe("2028-01-31");
  });

  it("returns to the 31st after February", () => {
    const february = advanceReminder({ ...REMINDER, repeatMonths: 1 });
    const march = advanceReminder(february);

    expect([february.dueDate, march.dueDate]).toEqual(["2027-02-28", "2027-03-31"]);
  });

  it("asks for a date when the reminder does not repeat", () => {
    expect(planRenewal({ ...REMINDER, repeatMonths: null }, TODAY)).toEqual({ kind: "askForDate" });
  });

  it("suggests a license date that runs from today", () => {
    expect(planRenewal({ ...REMINDER, type: "license", repeatMonths: 60 }, TODAY)).toEqual({
      kind: "confirmLicenseDate",
      suggestedDate: "2032-01-10",
    });
  });

  it("leaves a linked policy's date to the registry", () => {
    expect(planRenewal({ ...REMINDER, type: "insurance", policyId: "policy-1" }, TODAY)).toEqual({
      kind: "followRegistry",
    });
  });
});

describe("chooseDueDate", () => {
  const previous = { dueDate: "2027-02-28", anchorDay: 31 };

  it("keeps the anchor when the date is unchanged", () => {
    expect(chooseDueDate("2027-02-28", previous).anchorDay).toBe(31);
  });

  it("anchors on a newly picked date", () => {
    expect(chooseDueDate("2027-02-15", previous).anchorDay).toBe(15);
  });
});

it("offers the next five tax dates for the plate replacement", () => {
  expect(listPlateReplacementDates("2028-02-29")).toEqual([
    "2028-02-29",
    "2029-02-28",
    "2030-02-28",
    "2031-02-28",
    "2032-02-29",
  ]);
});
