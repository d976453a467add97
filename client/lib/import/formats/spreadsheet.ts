import { classifyCategory, joinNoteParts, omitPlaceholder, omitZero, parseFlag } from "../cellValues";
import { readTable } from "../csvTable";
import type { CsvFormat, CsvRecord, SourceRow } from "../types";
import { findDistanceUnit, findVolumeUnit } from "../units";

// "harga" and "price" are not amount headers, because they can be a price per liter.
const COLUMNS = {
  date: ["tanggal", "tgl", "date"],
  category: ["kategori", "jenis", "category", "type"],
  amount: ["totalbiaya", "totalharga", "totalcost", "total", "biaya", "cost", "amount", "nominal", "jumlah"],
  currency: ["matauang", "currency"],
  vehicle: ["kendaraan", "mobil", "vehicle", "car"],
  odometer: ["odometer", "odometerkm", "odometermi", "odo", "kilometer", "km", "mileage"],
  volume: ["liter", "liters", "litre", "litres", "jumlahliter", "volume", "gallons"],
  fullTank: ["tangkipenuh", "penuh", "fulltank", "full"],
  note: ["catatan", "keterangan", "note", "notes", "description"],
};
const INDONESIAN_DATE_HEADER = /tanggal|tgl/i;
const CATEGORY_NAME = /^(fuel|service|parts|wash|other|bbm|bensin|bahan bakar|servis|suku cadang|cuci|lainnya)$/i;

function readRows(records: CsvRecord[]): SourceRow[] | null {
  const table = readTable(records, COLUMNS, ["date", "amount"]);
  if (!table) return null;
  const { headers } = table;
  const isIndonesian = INDONESIAN_DATE_HEADER.test(headers.date);
  const distanceUnit = findDistanceUnit(headers.odometer) ?? (isIndonesian ? "kilometer" : undefined);
  const volumeUnit = findVolumeUnit(headers.volume);
  return table.rows.map(({ line, values, skipReason }) => ({
    line,
    skipReason,
    category: classifyCategory(values.category) ?? (omitZero(omitPlaceholder(values.volume)) ? "fuel" : "other"),
    date: values.date,
    amount: values.amount,
    currency: values.currency,
    vehicleName: values.vehicle,
    odometer: omitZero(values.odometer),
    distanceUnit,
    volume: values.volume,
    volumeUnit,
    isFullTank: headers.fullTank ? parseFlag(values.fullTank) : true,
    // A label such as "Parkir" says more than the category that it maps to.
    note: joinNoteParts([CATEGORY_NAME.test(values.category) ? "" : values.category, values.note]),
  }));
}

export const spreadsheetFormat: CsvFormat = { name: "spreadsheet", hasFractionalAmounts: false, readRows };
