/** @jest-environment ./test/time-zone-environment.js */
import { formatDate, toLocalDate } from "./dates";

describe.each([
  ["Asia/Amman", 180, "2025-01-09T21:00:00Z"],
  ["Asia/Beirut", 120, "2025-01-09T22:00:00Z"],
  ["America/Los_Angeles", -480, "2025-01-10T08:00:00Z"],
])("in %s", (timeZone, utcOffsetMinutes, midnightText) => {
  const midnight = new Date(midnightText);
  const beforeMidnight = new Date(midnight.getTime() - 1);
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test(`the UTC offset is ${utcOffsetMinutes} minutes`, () => {
    expect(-midnight.getTimezoneOffset()).toBe(utcOffsetMinutes);
  });

  test("the local date changes at local midnight", () => {
    expect([beforeMidnight, midnight].map(toLocalDate)).toEqual(["2025-01-09", "2025-01-10"]);
  });

  test("a timestamp is formatted as its local day", () => {
    expect([beforeMidnight, midnight].map((date) => formatDate(date.toISOString()))).toEqual([
      "9 كانون الثاني 2025",
      "10 كانون الثاني 2025",
    ]);
  });

  test("a local date is formatted without a shift", () => {
    expect(formatDate("2025-01-01")).toBe("1 كانون الثاني 2025");
  });
});

describe("when daylight saving time skips midnight in Asia/Beirut", () => {
  const transition = new Date("2024-03-30T22:00:00Z");
  const dates = [new Date(transition.getTime() - 1), transition];
  beforeEach(() => globalThis.setTimeZone("Asia/Beirut"));

  test("the UTC offset grows by an hour", () => {
    expect(dates.map((date) => -date.getTimezoneOffset())).toEqual([120, 180]);
  });

  test("the local date changes at the transition", () => {
    expect(dates.map(toLocalDate)).toEqual(["2024-03-30", "2024-03-31"]);
  });

  test("the day is formatted without a shift", () => {
    expect(formatDate("2024-03-31")).toBe("31 آذار 2024");
  });
});

test.each([
  ["01", "كانون الثاني"],
  ["02", "شباط"],
  ["03", "آذار"],
  ["04", "نيسان"],
  ["05", "أيار"],
  ["06", "حزيران"],
  ["07", "تموز"],
  ["08", "آب"],
  ["09", "أيلول"],
  ["10", "تشرين الأول"],
  ["11", "تشرين الثاني"],
  ["12", "كانون الأول"],
])("month %s has the Levantine name %s", (month, monthName) => {
  expect(formatDate(`2027-${month}-05`)).toBe(`5 ${monthName} 2027`);
});
