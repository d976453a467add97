import { eq, sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { notifications } from "../src/features/notifications/tables";
import { parseAmount, parseDate } from "../src/features/policies/import/cells";
import { policies, policyPeriods } from "../src/features/policies/tables";
import { reminders } from "../src/features/sync/tables";
import { createPolicyholder, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staff = server.requestAs(await createStaff(server));

const HEADER = "Policy number;Holder;Plate;Start date;End date;Coverage;Sum insured;Own risk;Extensions";
const CELLS = {
  policyNumber: "KMD-1",
  holderName: "Gita Permata",
  plate: "B 1234 KMD",
  startDate: "01/02/2027",
  endDate: "31/01/2028",
  coverage: "Comprehensive",
  sumInsured: "150.000.000",
  deductible: "300.000",
  extensions: "Flood",
};
const RENEWAL = { startDate: "01/02/2028", endDate: "31/01/2029" };

const buildRow = (cells: Partial<typeof CELLS> = {}) => Object.values({ ...CELLS, ...cells }).join(";");
const buildFile = (...rows: Partial<typeof CELLS>[]) => [HEADER, ...rows.map(buildRow)].join("\r\n");
const uploadFile = async (path: string, file: string | Buffer) =>
  (await staff.post(path).type("text/csv").send(file)).body;
const previewFile = (file: string | Buffer) => uploadFile("/staff/policy-imports/preview", file);
const importFile = (file: string | Buffer) => uploadFile("/staff/policy-imports", file);
const listPolicies = async () => (await staff.get("/staff/policies")).body.items;

beforeEach(async () => {
  await server.db.delete(policyPeriods);
  await server.db.delete(policies);
});

describe("file formats", () => {
  it.each([
    ["a BOM", `\uFEFF${buildFile({})}`],
    ["a title row and empty rows", `Daftar polis, 2027;;\r\n\r\n${HEADER}\r\n;;;;\r\n${buildRow()}\r\n\r\n`],
    ["upper-case headers", `${HEADER.toUpperCase()}\n${buildRow()}`],
    ["commas", buildFile({ sumInsured: '"150,000,000"' }).replaceAll(";", ",")],
    ["UTF-16 with tabs", Buffer.from(`\uFEFF${buildFile({}).replaceAll(";", "\t")}`, "utf16le")],
    ["mixed line ends", `Title\r\n${HEADER}\n${buildRow()}\r`],
    ["an unknown column", `No;${HEADER}\n1;${buildRow()}`],
    [
      "Indonesian headers in another order",
      "No. Polisi;No. Polis;Tertanggung;Mulai;Berakhir;Jaminan;Harga Pertanggungan (Rp);Risiko Sendiri;Perluasan\n" +
        "b1234kmd;kmd-1;Gita Permata;1 Feb 2027;31-Jan-28;All Risk;Rp150.000.000,00;Rp 300.000,-;Banjir",
    ],
  ])("reads a file with %s", async (_name, file) => {
    await importFile(file);

    expect(await listPolicies()).toMatchObject([
      {
        policyNumber: "KMD-1",
        holderName: "Gita Permata",
        plate: "B 1234 KMD",
        periods: [
          {
            startDate: "2027-02-01",
            endDate: "2028-01-31",
            sumInsured: 150_000_000,
            deductible: 300_000,
            extensions: ["flood"],
          },
        ],
      },
    ]);
  });

  it("reads its own template", async () => {
    const template = await staff.get("/staff/policy-imports/template");

    expect((await previewFile(template.text)).counts).toMatchObject({ added: 1, rejected: 0 });
  });

  it.each([
    ["150.000", 150_000],
    ["150,000.50", 150_000.5],
    ["150 000", 150_000],
    ["0", 0],
    ["1,5E+08", undefined],
    ["150.00.000", undefined],
    ["-5", undefined],
  ])("reads the amount %s as %s", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(["2027-12-05", "5.12.2027", "5 Desember 2027", "05/12/2027 12.00"])("reads the date %s", (text) => {
    expect(parseDate(text)).toBe("2027-12-05");
  });
});

describe("refused files", () => {
  it.each([
    ["header_not_found", "", "No header row"],
    ["no_rows", HEADER, "no rows"],
    ["missing_column", buildFile({}).replace("Plate", "Car"), 'Row 1: the column "Plate"'],
    ["month_first_date", buildFile({}, { endDate: "12/31/2027" }), 'Row 3, column "End date"'],
    ["malformed_csv", buildFile({}, { holderName: '"Gita' }), "Row 3"],
  ])("answers %s with the cause", async (code, file, message) => {
    expect(await importFile(file)).toMatchObject({ status: 422, code, detail: expect.stringContaining(message) });
  });

  it("refuses a file over 50 MB", async () => {
    expect((await importFile(Buffer.alloc(50_000_001))).status).toBe(413);
  });
});

describe("rejected rows", () => {
  it.each([
    ["policyNumber", "1,23457E+15"],
    ["holderName", ""],
    ["holderName", "Gita\0"],
    ["plate", "1234"],
    ["startDate", "31/02/2027"],
    ["endDate", "01/01/2020"],
    ["coverage", "Gold"],
    ["sumInsured", "150 juta"],
    ["sumInsured", "150.000.000.00"],
    ["deductible", ""],
    ["extensions", "Flood, Hail"],
  ])("names the spreadsheet row and the column %s for %j", async (column, value) => {
    const report = await previewFile(`Title\n${HEADER}\n\n${buildRow({ [column]: value })}`);

    expect(report.rejected).toMatchObject([{ rowNumber: 4, column, value }]);
  });

  it("rejects a name that is not UTF-8", async () => {
    const report = await previewFile(Buffer.from(buildFile({ holderName: "André" }), "latin1"));

    expect(report.rejected).toMatchObject([{ code: "not_utf8" }]);
  });

  it("names Excel's exponent notation as the cause", async () => {
    const report = await previewFile(buildFile({ sumInsured: "1,5E+08" }));

    expect(report.rejected).toMatchObject([{ code: "exponent_notation" }]);
  });

  it("imports the other rows", async () => {
    await importFile(buildFile({ plate: "?" }, { policyNumber: "KMD-2" }));

    expect(await listPolicies()).toMatchObject([{ policyNumber: "KMD-2" }]);
  });

  it("rejects both rows that give the same period", async () => {
    const report = await importFile(buildFile({}, { sumInsured: "160.000.000" }));

    expect(report.counts).toMatchObject({ added: 0, rejected: 2 });
  });

  it("rejects a period that overlaps one in the registry", async () => {
    await importFile(buildFile({}));

    const report = await importFile(buildFile({ ...RENEWAL, startDate: "31/01/2028" }));

    expect(report.rejected).toMatchObject([{ rowNumber: 2, code: "period_overlap" }]);
  });
});

describe("writing", () => {
  it("writes nothing in a preview", async () => {
    await previewFile(buildFile({}));

    expect(await listPolicies()).toEqual([]);
  });

  it("previews added, changed, unchanged and rejected rows", async () => {
    await importFile(buildFile({}, { policyNumber: "KMD-2" }));

    const report = await previewFile(
      buildFile({}, { policyNumber: "KMD-2", deductible: "0" }, { policyNumber: "KMD-3" }, { plate: "" }),
    );

    expect(report).toMatchObject({
      counts: { added: 1, changed: 1, unchanged: 1, rejected: 1 },
      added: [{ policyNumber: "KMD-3", startDate: "2027-02-01" }],
      changed: [{ policyNumber: "KMD-2", changedColumns: ["deductible"] }],
    });
  });

  it("rewrites no row when a file is imported twice", async () => {
    const file = buildFile({ ...RENEWAL, plate: "D 1 NEW", extensions: "Riot, Flood" }, {});
    const readRowVersions = async () =>
      (await server.db.execute(sql`select xmin from policies union all select xmin from policy_periods`)).rows;
    await importFile(file);
    const expected = await readRowVersions();

    await importFile(file);

    expect(await readRowVersions()).toEqual(expected);
  });

  it("takes the holder and plate from a policy's latest row", async () => {
    await importFile(buildFile({}));

    await importFile(buildFile({ ...RENEWAL, holderName: "Gita Wijaya", plate: "D 1 NEW" }, {}));

    expect(await listPolicies()).toMatchObject([{ holderName: "Gita Wijaya", plate: "D 1 NEW" }]);
  });

  it("shortens a period and adds the next one in one file", async () => {
    await importFile(buildFile({}));

    await importFile(buildFile({ endDate: "30/06/2027" }, { startDate: "01/07/2027" }));

    expect(await listPolicies()).toMatchObject([{ periods: [{ endDate: "2027-06-30" }, { endDate: "2028-01-31" }] }]);
  });

  it("imports more rows than one batch holds", async () => {
    await importFile(buildFile(...Array.from({ length: 4500 }, (_, index) => ({ policyNumber: `KMD-${index}` }))));

    expect(await server.db.$count(policies)).toBe(4500);
  });
});

describe("renewing a linked policy", () => {
  async function renewLinkedPolicy() {
    const driver = await createPolicyholder(server, { policyNumber: "KMD-1", endDate: "2028-01-31" });
    await importFile(buildFile({ ...RENEWAL, endDate: "31/01/2099" }));
    return driver;
  }

  it("moves the driver's reminder", async () => {
    const { id } = await renewLinkedPolicy();

    expect(await server.db.select().from(reminders).where(eq(reminders.userId, id))).toMatchObject([
      { dueDate: "2099-01-31" },
    ]);
  });

  it("silently notifies the driver", async () => {
    const { id } = await renewLinkedPolicy();

    expect(await server.db.select().from(notifications).where(eq(notifications.userId, id))).toMatchObject([
      { kind: "policy", isSilent: true },
    ]);
  });
});
