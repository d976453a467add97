import { randomUUID } from "node:crypto";
import { addMinutes, subMinutes } from "date-fns";
import { applyStaffCommand } from "../../src/features/roadside/dispatch";
import type { RoadsideCommand, RoadsideRequestInput } from "../../src/features/roadside/schemas";
import { cancelRequest, createRequest } from "../../src/features/roadside/service";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

const MINUTES_PER_DAY = 1440;

interface SampleRequest extends Pick<RoadsideRequestInput, "problem" | "lat" | "lng" | "accuracyMeters" | "note"> {
  ageMinutes: number;
  /** Staff commands, by minutes after the request. */
  commands?: Record<number, RoadsideCommand>;
  isCancelledByDriver?: boolean;
}

const buildAssignment = (unitName: string, etaMinutes: number): RoadsideCommand => ({
  action: "assign",
  unitName,
  etaMinutes,
});

const PAST_REQUESTS: SampleRequest[] = [
  {
    ageMinutes: 163 * MINUTES_PER_DAY + 410,
    problem: "battery",
    lat: -6.2657,
    lng: 106.7843,
    accuracyMeters: null,
    note: "Pondok Indah Mall, parking level P2",
    commands: { 3: buildAssignment("Unit Selatan 02", 30), 31: { action: "arrive" }, 52: { action: "complete" } },
  },
  {
    ageMinutes: 88 * MINUTES_PER_DAY + 125,
    problem: "locked_out",
    lat: -6.2441,
    lng: 106.8005,
    accuracyMeters: 18,
    note: null,
    isCancelledByDriver: true,
  },
  {
    ageMinutes: 26 * MINUTES_PER_DAY + 640,
    problem: "flat_tire",
    lat: -6.2607,
    lng: 106.8137,
    accuracyMeters: 9,
    note: "Jl. Kemang Raya, by the bridge",
    commands: {
      2: buildAssignment("Unit Selatan 04", 25),
      5: { action: "depart" },
      24: { action: "arrive" },
      47: { action: "complete" },
    },
  },
];

// One for each of the first other drivers.
const OPEN_REQUESTS: SampleRequest[] = [
  {
    ageMinutes: 41,
    problem: "towing",
    lat: -6.4012,
    lng: 106.8923,
    accuracyMeters: 14,
    note: "Tol Jagorawi km 17, toward Bogor, on the shoulder",
    commands: { 4: buildAssignment("Derek Timur 01", 45), 26: { action: "depart" } },
  },
  {
    ageMinutes: 17,
    problem: "battery",
    lat: -6.8893,
    lng: 107.5961,
    accuracyMeters: null,
    note: "Basement parking, pillar C4",
    commands: { 3: buildAssignment("Unit Bandung 02", 30), 15: { action: "depart" } },
  },
  {
    ageMinutes: 6,
    problem: "flat_tire",
    lat: -6.2297,
    lng: 106.8295,
    accuracyMeters: 8,
    note: "The spare is flat too",
  },
  { ageMinutes: 1, problem: "fuel", lat: -6.5971, lng: 106.806, accuracyMeters: 35, note: null },
];

export async function insertSampleRoadside(context: Context, accounts: SampleAccounts): Promise<void> {
  const { db } = context;

  async function insertRequest(
    { user, vehicle }: SampleAccounts["otherDrivers"][number],
    { ageMinutes, commands = {}, isCancelledByDriver, ...values }: SampleRequest,
  ): Promise<void> {
    const id = randomUUID();
    const createdAt = subMinutes(context.now, ageMinutes);
    const input = { ...values, id, vehicleId: vehicle.id, callbackPhone: user.phone };
    await createRequest({ db, now: createdAt, userId: user.id }, input);
    if (isCancelledByDriver) await cancelRequest({ db, now: addMinutes(createdAt, 3), userId: user.id }, id);
    for (const [delayMinutes, command] of Object.entries(commands)) {
      const now = addMinutes(createdAt, Number(delayMinutes));
      await applyStaffCommand({ db, now, staffId: accounts.staffId }, id, command);
    }
  }

  for (const request of PAST_REQUESTS) await insertRequest({ user: accounts.ayu, vehicle: accounts.avanza }, request);
  for (const [index, driver] of accounts.otherDrivers.entries()) {
    const request = OPEN_REQUESTS[index];
    if (request) await insertRequest(driver, request);
  }
}
