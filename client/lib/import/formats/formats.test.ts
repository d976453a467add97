import { parseCsvLines } from "../../../../tests/support/csvFiles";
import { parseExpenseCsv } from "../parseExpenseCsv";

describe("Fuelio", () => {
  function createBackup({ units = '"0","0","0"', log = [] as string[], costs = [] as string[] }): string[] {
    return [
      '"## Vehicle"',
      '"Name","DistUnit","FuelUnit","FuelUnitTank2"',
      `"Avanza",${units}`,
      '"## Log"',
      '"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","Missed","TankNumber"',
      ...log,
      '"## CostCategories"',
      '"CostTypeID","Name"',
      '"6","Pencucian"',
      '"## Costs"',
      '"CostTitle","Date","Odo","CostTypeID","Cost","isTemplate","isIncome"',
      ...costs,
    ];
  }

  it("converts miles and UK gallons", () => {
    const backup = createBackup({ units: "1,2,0", log: ["2024-03-10 16:01,1000.0,10.0,1,67.094,0,1"] });

    expect(parseCsvLines(backup)).toMatchObject({
      format: "fuelio",
      rows: [{ vehicleName: "Avanza", odometerKm: 1609, liters: 45.461, amount: 67.09, fullTank: true }],
    });
  });

  it("treats an estimated level as a partial fill", () => {
    const backup = createBackup({ log: ["2024-03-10,1000.0,10.0,2,100000.0,0,1"] });

    expect(parseCsvLines(backup).rows).toMatchObject([{ fullTank: false }]);
  });

  it("keeps the cost of a second fuel sold by the kilogram", () => {
    const backup = createBackup({ units: "0,0,4", log: ["2024-03-10,1000.0,10.0,1,45000.0,0,2"] });

    expect(parseCsvLines(backup).rows).toMatchObject([{ isSecondFuel: true, liters: null, amount: 45_000 }]);
  });

  it("reads a cost with an unknown odometer reading", () => {
    const backup = createBackup({ costs: ["Salon,2024-03-10,0,6,50000.0,0,0"] });

    expect(parseCsvLines(backup).rows).toMatchObject([{ category: "wash", odometerKm: null, note: "Salon" }]);
  });

  it("skips templates, income and zero costs", () => {
    const costs = ["A,2024-03-10,0,6,5.0,1,0", "B,2024-03-10,0,6,5.0,0,1", "C,2024-03-10,0,6,0.0,0,0"];

    const { skippedRows } = parseCsvLines(createBackup({ costs }));

    expect(skippedRows.map(({ reason }) => reason)).toEqual(["template", "income", "missingAmount"]);
  });
});

describe("Drivvo", () => {
  const fuelHeader = [
    "##Refuelling",
    '"Odometer (km)","Tanggal","BBM","Harga / L","Total","Volume","Penuh","BBM 2","Harga / L","Total","Volume","Penuh" 2,' +
      '"BBM 3","Harga / L","Total","Volume","Penuh" 3,"Efisiensi","SPBU","Alasan","Catatan"',
  ];
  const webLines = [
    "#Refueling",
    '"Vehicle Name","Odometer (km)","Date","Fuel",  "Price / gal",  "Total cost",  "Volume","Filled tank completely"',
    '"Brio","500","2025-03-02 08:15","Gasoline","1.5","60","40.000","Yes"',
    "#Service",
    '"Vehicle Name","Odometer (km)","Date","Total cost","Type of service","Service location","Notes","(System Date)"',
    '"Jazz","0.0","2025-04-10 09:30","45","Oil Change","","Caf%u00E9","2025-04-10 07:30"',
  ];

  it("reads a localized file whose header breaks CSV quoting", () => {
    const row = "500.0,2025-03-02 08:15:00,Pertalite,10000,300000,30.000,Ya,,0,0,0,Tidak,,0,0,0,Tidak,,Shell,,Mudik";

    expect(parseCsvLines([...fuelHeader, row])).toMatchObject({
      format: "drivvo",
      rows: [{ odometerKm: 500, amount: 300_000, liters: 30, fullTank: true, note: "Mudik" }],
    });
  });

  it("recognizes yes and no in an unknown language", () => {
    const rows = ["Sim", "Não"].map((full) => `500.0,2025-03-02,Gasolina,5,150,30,${full},,0,0,0,Não,,0,0,0,Não`);

    expect(parseCsvLines([...fuelHeader, ...rows]).rows).toMatchObject([{ fullTank: true }, { fullTank: false }]);
  });

  it("reads a second fuel as a separate row", () => {
    const row = "500.0,2025-03-02,Pertalite,10000,300000,30,Ya,LPG,5000,50000,10,Ya,,0,0,0,Tidak";

    expect(parseCsvLines([...fuelHeader, row]).rows).toMatchObject([
      { liters: 30, isSecondFuel: false },
      { liters: 10, isSecondFuel: true },
    ]);
  });

  it("asks for the volume unit of the web layout", () => {
    expect(parseExpenseCsv(webLines.join("\n"))).toMatchObject({ questions: [{ name: "volumeUnit" }] });
  });

  it("reads the vehicles and escapes of the web layout", () => {
    expect(parseCsvLines(webLines, { volumeUnit: "liter" }).rows).toMatchObject([
      { vehicleName: "Brio", category: "fuel", liters: 40 },
      { vehicleName: "Jazz", category: "service", odometerKm: null, note: "Oil Change · Café" },
    ]);
  });
});

describe("Fuelly", () => {
  it("converts US units and multiplies the unit price", () => {
    const file = parseCsvLines([
      "car_name, odometer, miles, gallons, price, fuelup_date, missed_fuelup, partial_fuelup",
      '"truck",1000.0,300,10,3.659,2014-07-07,0,0',
    ]);

    expect(file).toMatchObject({
      format: "fuelly",
      rows: [{ vehicleName: "truck", odometerKm: 1609, liters: 37.854, amount: 36.59, fullTank: true }],
    });
  });

  it("reads metric columns and both flags", () => {
    const { rows } = parseCsvLines([
      "car_name, odometer, km, litres, price, fuelup_date, missed_fuelup, partial_fuelup",
      '"Brio",1000.0,300,10,10000,2024-07-07,1,1',
    ]);

    expect(rows).toMatchObject([{ odometerKm: 1000, liters: 10, fullTank: false, isPreviousFillMissed: true }]);
  });
});

describe("LubeLogger", () => {
  it("reads fuel records in the answered units", () => {
    const file = parseCsvLines(
      ["Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes", "6/21/2021,1000,10,$30.50,True,False,"],
      { distanceUnit: "mile", volumeUnit: "usGallon" },
    );

    expect(file).toMatchObject({
      format: "lubeLogger",
      rows: [{ date: "2021-06-21", odometerKm: 1609, liters: 37.854, amount: 30.5 }],
    });
  });

  it("reads service records", () => {
    const { rows } = parseCsvLines(
      ["Date,Odometer,Description,Notes,Cost", '21/06/2021,1000,Spooring,Depan,"Rp250.000,00"'],
      { distanceUnit: "kilometer" },
    );

    expect(rows).toMatchObject([{ category: "service", amount: 250_000, note: "Spooring · Depan" }]);
  });
});

describe("spreadsheet", () => {
  it.each([
    ["Bensin", "fuel", null],
    ["Servis", "service", null],
    ["Suku cadang", "parts", null],
    ["Car wash", "wash", "Car wash"],
    ["Parkir", "other", "Parkir"],
  ])("reads the category %s as %s", (label, category, note) => {
    const { rows } = parseCsvLines(["tanggal,kategori,biaya", `2024-04-23,${label},50000`]);

    expect(rows).toMatchObject([{ category, note }]);
  });
});
