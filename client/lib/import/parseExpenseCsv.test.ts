import { parseCsvLines } from "../../../tests/support/csvFiles";
import { MAX_FILE_BYTES, MAX_ROW_COUNT, parseExpenseCsv } from "./parseExpenseCsv";

const HEADER = "tanggal;liter;odometer;biaya";
const CLEAN_ROW = "2024-04-23;30.5;9135;305000";
const EXPECTED_ROW = { category: "fuel", date: "2024-04-23", liters: 30.5, odometerKm: 9135, amount: 305_000 };

describe("notation", () => {
  it("reads Indonesian dates and numbers", () => {
    const { rows } = parseCsvLines([HEADER, "03.04.2024;30,50;9.135;305.000"]);

    expect(rows).toMatchObject([{ ...EXPECTED_ROW, date: "2024-04-03" }]);
  });

  it.each([
    ["commas", `${HEADER}\n${CLEAN_ROW}`.replaceAll(";", ",")],
    ["tabs", `${HEADER}\n${CLEAN_ROW}`.replaceAll(";", "\t")],
    ["a BOM and CRLF", `\uFEFF${HEADER}\r\n${CLEAN_ROW}\r\n`],
    ["title rows", `Catatan bensin, 2024\nsep=;\n\n${HEADER}\n${CLEAN_ROW}`],
    ["empty rows", `${HEADER}\n\n;;;\n${CLEAN_ROW}\n;;;\n`],
    ["a repeated header", `${HEADER}\n${CLEAN_ROW}\n${HEADER}`],
    ["units in the cells", `${HEADER}\n2024-04-23;30,5 l;9,135 km;Rp 305.000,-`],
    ["units in the headers", `Tanggal; Volume (L); Odometer (km); Total Biaya (Rp)\n${CLEAN_ROW}`],
  ])("gives the result of a clean file with %s", (_description, text) => {
    expect(parseExpenseCsv(text)).toMatchObject({ rows: [EXPECTED_ROW], skippedRows: [] });
  });

  it.each([
    "23/04/2024",
    "4/23/24",
    "23-04-2024 08.15",
    "2024/4/23",
    "20240423",
    "2024-04-23T08:15:00+07:00",
    "23-Apr-24",
    "Selasa, 23 April 2024",
    "April 23rd, 2024",
    "45405",
  ])("reads the date %s", (date) => {
    expect(parseCsvLines([HEADER, `${date};30.5;9135;305000`]).rows).toMatchObject([EXPECTED_ROW]);
  });

  it("reads three decimals in the volume column as a fraction", () => {
    expect(parseCsvLines([HEADER, "2024-04-23;32.150;9135;305000"]).rows).toMatchObject([{ liters: 32.15 }]);
  });
});

describe("questions", () => {
  const ambiguousLines = [HEADER, "03/04/2024;30;9135;305000"];

  it("asks for the date order when no date settles it", () => {
    expect(parseExpenseCsv(ambiguousLines.join("\n"))).toMatchObject({
      status: "ambiguous",
      questions: [{ name: "dateOrder", example: "03/04/2024" }],
    });
  });

  it("applies the answered date order", () => {
    expect(parseCsvLines(ambiguousLines, { dateOrder: "monthFirst" }).rows).toMatchObject([{ date: "2024-03-04" }]);
  });

  it("takes the date order from another row", () => {
    const { rows } = parseCsvLines([...ambiguousLines, "03/25/2024;30;9500;305000"]);

    expect(rows[0]?.date).toBe("2024-03-04");
  });

  it("asks for units that English headers do not name", () => {
    expect(parseExpenseCsv("date,gallons,odometer,cost\n2024-04-23,10,9135,40")).toMatchObject({
      status: "ambiguous",
      questions: [{ name: "distanceUnit" }, { name: "volumeUnit" }],
    });
  });
});

describe("skipped rows", () => {
  it.each([
    ["invalidDate", "31.02.2024;30;9135;305000"],
    ["invalidVolume", "2024-04-23;banyak;9135;305000"],
    ["invalidOdometer", "2024-04-23;30;-5;305000"],
    ["missingAmount", "2024-04-23;30;9135;0"],
    ["invalidAmount", "2024-04-23;30;9135;1000000001"],
    ["malformedRow", "2024-04-23;30;5;9135;305000"],
  ])("reports %s", (reason, row) => {
    expect(parseCsvLines([HEADER, row]).skippedRows).toEqual([{ line: 2, reason }]);
  });

  it("counts empty rows and multi-line notes in the line number", () => {
    const { skippedRows } = parseCsvLines(["tanggal;biaya;catatan", '2024-04-23;5000;"a', 'b"', "", "Total;5000"]);

    expect(skippedRows).toEqual([{ line: 5, reason: "invalidDate" }]);
  });

  it("marks the fill-up that follows a skipped one", () => {
    const { rows } = parseCsvLines([HEADER, "2024-04-25;30;9900;305000", "2024-04-24;30;9500;", CLEAN_ROW]);

    expect(rows.map((row) => row.isPreviousFillMissed)).toEqual([true, false]);
  });
});

describe("refusals", () => {
  it.each([
    ["notCsv", "a binary file", "PK\u0003\u0004\0\0"],
    ["unknownFormat", "unknown headers", "name,city\nAyu,Bogor"],
    ["noRows", "a header alone", HEADER],
    ["noRows", "an empty file", ""],
    ["unclosedQuote", "a quote that merges rows", `${HEADER}\n"${CLEAN_ROW}\n${CLEAN_ROW}`],
    ["tooLarge", "too many bytes", "x".repeat(MAX_FILE_BYTES + 1)],
    ["tooLarge", "too many rows", HEADER + `\n${CLEAN_ROW}`.repeat(MAX_ROW_COUNT + 1)],
  ])("returns %s for %s", (reason, _description, text) => {
    expect(parseExpenseCsv(text)).toMatchObject({ status: "refused", reason });
  });

  it("admits 20,000 rows", () => {
    expect(parseCsvLines([HEADER, ...Array<string>(20_000).fill(CLEAN_ROW)]).rows).toHaveLength(20_000);
  });
});
