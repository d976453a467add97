import { omitZero, parseFlag } from "../cellValues";
import { readTable } from "../csvTable";
import type { CsvFormat, CsvRecord, SourceRow } from "../types";
import { findDistanceUnit, findVolumeUnit } from "../units";

const COLUMNS = {
  vehicle: ["carname"],
  date: ["fuelupdate"],
  odometer: ["odometer"],
  tripDistance: ["miles", "km"],
  volume: ["gallons", "litres", "liters"],
  unitPrice: ["price"],
  partial: ["partialfuelup"],
  missed: ["missedfuelup"],
  note: ["notes"],
};

function readRows(records: CsvRecord[]): SourceRow[] | null {
  const table = readTable(records, COLUMNS, ["date", "volume", "unitPrice"]);
  if (!table) return null;
  const distanceUnit = findDistanceUnit(table.headers.tripDistance);
  // Fuelly's `gallons` column is in US gallons.
  const volumeUnit = findVolumeUnit(table.headers.volume) ?? "usGallon";
  return table.rows.map(({ line, values, skipReason }) => {
    const isPartial = parseFlag(values.partial);
    return {
      line,
      skipReason,
      category: "fuel",
      date: values.date,
      amount: values.unitPrice,
      isAmountPerVolumeUnit: true,
      vehicleName: values.vehicle,
      odometer: omitZero(values.odometer),
      distanceUnit,
      volume: values.volume,
      volumeUnit,
      isFullTank: isPartial === null ? null : !isPartial,
      isPreviousFillMissed: parseFlag(values.missed),
      note: values.note,
    };
  });
}

export const fuellyFormat: CsvFormat = { name: "fuelly", hasFractionalAmounts: true, readRows };
