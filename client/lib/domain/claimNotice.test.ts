import { countNoticeDaysLeft, getNoticeReminderTime, type NoticePeriod } from "./claimNotice";

const period: NoticePeriod = { incidentDate: "2027-01-01", timeZone: "WIT", noticeDayCount: 5 };

it.each([
  ["2027-01-01T12:00:00+09:00", 5],
  ["2027-01-06T23:59:00+09:00", 0],
  ["2027-01-07T00:00:00+09:00", -1],
])("at %s counts %i days left", (now, expected) => {
  expect(countNoticeDaysLeft(period, new Date(now))).toBe(expected);
});

it("reminds at 09:00 on the day before the last day", () => {
  expect(getNoticeReminderTime(period, new Date("2027-01-01T12:00:00+09:00"))).toEqual(
    new Date("2027-01-05T09:00:00+09:00"),
  );
});

it("reminds an hour after a draft that began later than that", () => {
  expect(getNoticeReminderTime(period, new Date("2027-01-06T12:00:00+09:00"))).toEqual(
    new Date("2027-01-06T13:00:00+09:00"),
  );
});
