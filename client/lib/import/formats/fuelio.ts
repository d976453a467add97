import type { ExpenseCategory } from "@/lib/domain/expense";
import { classifyCost, joinNoteParts, omitZero, parseFlag } from "../cellValues";
import { splitSections } from "../csvRecords";
import { readTable, type CsvTable } from "../csvTable";
import type { CsvFormat, CsvRecord, DistanceUnit, SkipReason, SourceRow, VolumeUnit } from "../types";

const VEHICLE_COLUMNS = {
  name: ["name"],
  plate: ["plate"],
  distanceUnit: ["distunit"],
  fuelUnit: ["fuelunit"],
  secondFuelUnit: ["fuelunittank"],
};
const LOG_COLUMNS = {
  date: ["data", "date"],
  odometer: ["odo"],
  volume: ["fuel"],
  full: ["full"],
  amount: ["price"],
  note: ["notes"],
  missed: ["missed"],
  tankNumber: ["tanknumber"],
};
const COST_TYPE_COLUMNS = { id: ["costtypeid"], name: ["name"] };
const COST_COLUMNS = {
  title: ["costtitle"],
  date: ["date"],
  odometer: ["odo"],
  typeId: ["costtypeid"],
  note: ["notes"],
  amount: ["cost"],
  isTemplate: ["istemplate"],
  isIncome: ["isincome"],
};

const DISTANCE_UNITS: Record<string, DistanceUnit> = { 0: "kilometer", 1: "mile" };
const VOLUME_UNITS: Record<string, VolumeUnit> = { 0: "liter", 1: "usGallon", 2: "ukGallon" };
// The built-in cost types keep their IDs in every language.
const CATEGORY_BY_COST_TYPE_ID: Record<string, ExpenseCategory> = {
  1: "service",
  2: "service",
  6: "wash",
  9: "service",
};
// `Full` is 2 for an estimated tank level, which is not a full tank.
const ESTIMATED_LEVEL = "2";

type Vehicle = Record<keyof typeof VEHICLE_COLUMNS, string>;

function readFills(log: CsvTable<keyof typeof LOG_COLUMNS>, vehicle: Vehicle): SourceRow[] {
  return log.rows.map(({ line, values, skipReason }) => {
    const isSecondFuel = values.tankNumber === "2";
    const volumeUnit = VOLUME_UNITS[(isSecondFuel && vehicle.secondFuelUnit) || vehicle.fuelUnit];
    return {
      line,
      skipReason,
      category: "fuel",
      date: values.date,
      amount: values.amount,
      odometer: values.odometer,
      // Gas sold by the kilogram has no volume in liters.
      volume: volumeUnit ? values.volume : "",
      volumeUnit,
      isFullTank: values.full !== ESTIMATED_LEVEL && parseFlag(values.full),
      isPreviousFillMissed: parseFlag(values.missed),
      isSecondFuel,
      note: values.note,
    };
  });
}

function getCostSkipReason(values: Record<keyof typeof COST_COLUMNS, string>): SkipReason | undefined {
  if (parseFlag(values.isTemplate)) return "template";
  return parseFlag(values.isIncome) ? "income" : undefined;
}

function readCosts(costRecords: CsvRecord[], costTypeRecords: CsvRecord[]): SourceRow[] {
  const costTypes = readTable(costTypeRecords, COST_TYPE_COLUMNS, ["id", "name"])?.rows ?? [];
  const typeNameById = new Map(costTypes.map(({ values }) => [values.id, values.name]));
  const costs = readTable(costRecords, COST_COLUMNS, ["date", "amount"])?.rows ?? [];
  return costs.map(({ line, values, skipReason }) => ({
    line,
    skipReason: skipReason ?? getCostSkipReason(values),
    category: CATEGORY_BY_COST_TYPE_ID[values.typeId] ?? classifyCost(typeNameById.get(values.typeId) ?? "", "other"),
    date: values.date,
    amount: values.amount,
    odometer: omitZero(values.odometer),
    note: joinNoteParts([values.title, values.note]),
  }));
}

function readRows(records: CsvRecord[]): SourceRow[] | null {
  const sections = splitSections(records);
  const getRecords = (name: string): CsvRecord[] => sections.find((section) => section.name === name)?.records ?? [];
  const vehicle = readTable(getRecords("vehicle"), VEHICLE_COLUMNS, ["distanceUnit", "fuelUnit"])?.rows[0]?.values;
  const log = readTable(getRecords("log"), LOG_COLUMNS, ["date", "odometer", "volume"]);
  if (!vehicle || !log) return null;

  const vehicleName = joinNoteParts([vehicle.name, vehicle.plate]);
  const distanceUnit = DISTANCE_UNITS[vehicle.distanceUnit];
  const rows = [...readFills(log, vehicle), ...readCosts(getRecords("costs"), getRecords("costcategories"))];
  return rows.map((row) => ({ ...row, vehicleName, distanceUnit }));
}

export const fuelioFormat: CsvFormat = { name: "fuelio", hasFractionalAmounts: true, readRows };
