import { classifyCost, joinNoteParts, omitZero, parseFlag } from "../cellValues";
import { splitSections, type CsvSection } from "../csvRecords";
import type { CsvFormat, CsvRecord, SourceRow } from "../types";
import { findDistanceUnit, findVolumeUnit } from "../units";

// Headers are in the user's language and repeat, so all columns but the note are read by index.
const ODOMETER_INDEX = 0;
const DATE_INDEX = 1;
const UNIT_PRICE_INDEX = 3;
// Each of the three fuels has five columns: name, unit price, total, volume and full.
const FUEL_START_INDEXES = [2, 7, 12];
const THIRD_FUEL_FULL_INDEX = 16;
const MIN_COLUMN_COUNT = 4;
// The header cells `"Filled tank completely" 2` and `… 3` break CSV quoting, and each merges with the next cell.
const MERGED_HEADER_CELL_COUNT = 2;

const NOTE_HEADER = /^(not[aeil]|catatan|observa|anmerk|bemerk|remarq|opmerk|opomb|pozn|uwagi|примеч|замет)/i;
const FUEL_SECTION_NAMES = ["refuelling", "refueling"];
const SECTION_NAMES = [...FUEL_SECTION_NAMES, "expense", "service", "income"];
const GAS_OR_ELECTRIC_FUEL = /\b(lpg|cng|lng|lgv|bbg|glp|gpl|gnv|gnc|autogas|electric(ity)?|listrik)\b/i;

/** The web layout has a leading vehicle column. */
function isWebLayout(headerCells: string[]): boolean {
  return !findDistanceUnit(headerCells[0] ?? "") && findDistanceUnit(headerCells[1] ?? "") !== undefined;
}

function decodeEscapes(text: string): string {
  return text.replace(/%u([0-9a-f]{4})/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns -1 when the header's language is unknown. */
function findNoteIndex({ cells, hasInvalidQuotes }: CsvRecord): number {
  const index = cells.findLastIndex((cell) => NOTE_HEADER.test(cell));
  return index >= 0 && hasInvalidQuotes ? index + MERGED_HEADER_CELL_COUNT : index;
}

function readFuels(cells: string[]): (Pick<SourceRow, "amount" | "volume" | "isFullTank"> & { fuelName: string })[] {
  return FUEL_START_INDEXES.map((startIndex) => {
    const [fuelName = "", , amount = "", volume = "", full = ""] = cells.slice(startIndex);
    // The unused third fuel shows how the file's language spells "No".
    return { fuelName, amount, volume, isFullTank: parseFlag(full) ?? full !== cells[THIRD_FUEL_FULL_INDEX] };
  }).filter(({ amount, volume }, index) => index === 0 || omitZero(amount) || omitZero(volume));
}

function findHeaderIndex({ records }: CsvSection): number {
  return records.findIndex(({ cells }) => cells.length >= MIN_COLUMN_COUNT);
}

function readSection(section: CsvSection): SourceRow[] {
  const { name } = section;
  const [header, ...records] = section.records.slice(findHeaderIndex(section));
  if (!header) return [];
  const headerCells = header.cells;
  const isWeb = isWebLayout(headerCells);
  const distanceUnit = findDistanceUnit(headerCells[isWeb ? 1 : 0] ?? "");
  // The web layout writes "gal" in its headers even for liters.
  const volumeUnit = isWeb ? undefined : findVolumeUnit(headerCells[UNIT_PRICE_INDEX] ?? "");
  const noteIndex = findNoteIndex(header);

  return records.flatMap((record): SourceRow[] => {
    const allCells = record.cells.map(decodeEscapes);
    const cells = isWeb ? allCells.slice(1) : allCells;
    const common = {
      line: record.line,
      skipReason: record.hasInvalidQuotes ? ("malformedRow" as const) : undefined,
      vehicleName: isWeb ? allCells[0] : "",
      date: cells[DATE_INDEX] ?? "",
      odometer: omitZero(cells[ODOMETER_INDEX]),
      distanceUnit,
    };
    if (FUEL_SECTION_NAMES.includes(name)) {
      return readFuels(cells).map(({ fuelName, ...fuel }, index) => ({
        ...common,
        ...fuel,
        category: "fuel",
        volumeUnit,
        isSecondFuel: index > 0 || GAS_OR_ELECTRIC_FUEL.test(fuelName),
        note: allCells[noteIndex],
      }));
    }
    const [, , amount = "", costType = "", location] = cells;
    return [
      {
        ...common,
        skipReason: name === "income" ? "income" : common.skipReason,
        category: classifyCost(costType, name === "service" ? "service" : "other"),
        amount,
        note: joinNoteParts([costType, location, allCells[noteIndex]]),
      },
    ];
  });
}

function readRows(records: CsvRecord[]): SourceRow[] | null {
  const sections = splitSections(records).filter(
    (section) => SECTION_NAMES.includes(section.name) && findHeaderIndex(section) >= 0,
  );
  return sections.length > 0 ? sections.flatMap(readSection) : null;
}

export const drivvoFormat: CsvFormat = { name: "drivvo", hasFractionalAmounts: true, readRows };
