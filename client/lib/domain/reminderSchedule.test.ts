import { getUrgency, listFutureNotices } from "./reminderSchedule";

describe("getUrgency", () => {
  it.each([
    ["2027-03-02T23:59", "upcoming"],
    ["2027-03-03T00:00", "due"],
    ["2027-03-10T23:59", "due"],
    ["2027-03-11T00:00", "overdue"],
  ])("at %s, a reminder for 10 March with 7 days of notice is %s", (now, expected) => {
    expect(getUrgency({ dueDate: "2027-03-10", noticeDays: [7] }, new Date(now))).toBe(expected);
  });
});

describe("listFutureNotices", () => {
  it("fires at 09:00 local time on each notice day", () => {
    const notices = listFutureNotices({ dueDate: "2027-03-10", noticeDays: [1, 30, 7] }, new Date("2027-01-01T12:00"));

    expect(notices.map(({ fireAt }) => fireAt)).toEqual([
      new Date("2027-02-08T09:00"),
      new Date("2027-03-03T09:00"),
      new Date("2027-03-09T09:00"),
    ]);
  });

  it("leaves out a notice whose time has passed", () => {
    const notices = listFutureNotices({ dueDate: "2027-03-10", noticeDays: [7, 1] }, new Date("2027-03-03T09:01"));

    expect(notices).toMatchObject([{ noticeDay: 1 }]);
  });
});
