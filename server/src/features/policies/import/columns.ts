import type { NewPolicy } from "../schemas";

export type ColumnName = keyof NewPolicy;

/** The accepted headers of each column. The first one is the template's. */
export const COLUMN_HEADERS: Record<ColumnName, [string, ...string[]]> = {
  policyNumber: ["Policy number", "Policy no", "Nomor polis", "No polis"],
  holderName: ["Holder", "Holder name", "Nama tertanggung", "Tertanggung", "Pemegang polis"],
  plate: ["Plate", "Nomor polisi", "No polisi", "Nopol", "Plat nomor"],
  startDate: ["Start date", "Tanggal mulai", "Mulai"],
  endDate: ["End date", "Tanggal berakhir", "Berakhir"],
  coverage: ["Coverage", "Coverage type", "Jenis pertanggungan", "Jaminan"],
  sumInsured: ["Sum insured", "Harga pertanggungan", "Nilai pertanggungan"],
  deductible: ["Own risk", "Deductible", "Risiko sendiri"],
  extensions: ["Extensions", "Perluasan", "Perluasan jaminan"],
};

export const COLUMN_NAMES = Object.keys(COLUMN_HEADERS) as ColumnName[];

/** Removes case, punctuation and a remark in parentheses: `Sum_Insured (Rp)` gives `suminsured`. */
const normalizeLabel = (label: string): string => label.toLowerCase().replace(/\([^()]*\)|[^a-z0-9]/g, "");

/** Returns a function that finds the value that a label stands for. */
export function createLabelLookup<Value extends string>(
  labelsByValue: Record<Value, string[]>,
): (label: string) => Value | undefined {
  const entries = Object.entries(labelsByValue) as [Value, string[]][];
  const valuesByLabel = new Map(
    entries.flatMap(([value, labels]) => labels.map((label) => [normalizeLabel(label), value] as const)),
  );
  return (label) => valuesByLabel.get(normalizeLabel(label));
}

export const findColumnName = createLabelLookup(COLUMN_HEADERS);

/** With a BOM and semicolons, which Excel with Indonesian settings opens in columns. */
export const TEMPLATE_CSV = [
  `\uFEFF${COLUMN_NAMES.map((name) => COLUMN_HEADERS[name][0]).join(";")}`,
  "EXAMPLE-0001;Example Holder;B 1234 ABC;01/01/2027;31/12/2027;Comprehensive;150.000.000;300.000;Flood, Third party",
  "",
].join("\r\n");
