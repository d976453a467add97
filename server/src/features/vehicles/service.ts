import { and, eq, sql, type SQL } from "drizzle-orm";
import { definePreparedQuery, getOnlyRow, isConstraintViolation, type Database } from "../../db/database";
import { getCalendarDate } from "../../domain/calendar";
import { ApiError, createFieldError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { lockUser } from "../account/lock";
import { assertVehicleHasNoOpenRequest } from "../roadside/lifecycle";
import { deleteVehicleRecords } from "../sync/vehicleDeletion";
import type { VehicleInput } from "./schemas";
import { vehicles } from "./tables";

const MAX_VEHICLE_COUNT = 50;

type DriverContext = Context & { userId: string };
type Vehicle = typeof vehicles.$inferSelect;

const getListQuery = definePreparedQuery((db) =>
  db
    .select({
      id: vehicles.id,
      plate: vehicles.plate,
      make: vehicles.make,
      model: vehicles.model,
      year: vehicles.year,
      odometerKm: vehicles.odometerKm,
      isActive: vehicles.isActive,
    })
    .from(vehicles)
    .where(eq(vehicles.userId, sql.placeholder("userId")))
    .orderBy(vehicles.createdAt, vehicles.plate)
    .prepare("list_vehicles"),
);

/** Oldest first. */
export function listVehicles(db: Database, userId: string): Promise<Omit<Vehicle, "userId" | "createdAt">[]> {
  return getListQuery(db).execute({ userId });
}

function buildOwnerCondition(userId: string, id: string): SQL | undefined {
  return and(eq(vehicles.id, id), eq(vehicles.userId, userId));
}

async function getOwnVehicle(db: Database, userId: string, id: string): Promise<Vehicle> {
  const [vehicle] = await db.select().from(vehicles).where(buildOwnerCondition(userId, id));
  if (!vehicle) throw createNotFoundError("Vehicle", id);
  return vehicle;
}

function assertModelYear(year: number, now: Date): void {
  const maxYear = Number(getCalendarDate(now, "WIT").slice(0, 4)) + 1;
  if (year > maxYear) throw createFieldError("year", "too_large", `Model year is after ${maxYear}: year=${year}`);
}

function convertPlateConflict(error: unknown): never {
  if (!isConstraintViolation(error, "vehicles_plate_per_user")) throw error;
  throw createFieldError("plate", "duplicate_plate", "The user already has a vehicle with this plate");
}

/** The user's first vehicle becomes the active one. */
export function addVehicle({ db: pool, now, userId }: DriverContext, input: VehicleInput): Promise<Vehicle> {
  assertModelYear(input.year, now);
  return pool.transaction(async (db) => {
    await lockUser(db, userId);
    const vehicleCount = await db.$count(vehicles, eq(vehicles.userId, userId));
    if (vehicleCount >= MAX_VEHICLE_COUNT) {
      throw new ApiError(409, "vehicle_limit_reached", `Vehicle limit reached: limit=${MAX_VEHICLE_COUNT}`);
    }
    return getOnlyRow(
      await db
        .insert(vehicles)
        .values({ ...input, userId, isActive: vehicleCount === 0, createdAt: now })
        .returning()
        .catch(convertPlateConflict),
    );
  });
}

export async function editVehicle(
  { db, now, userId }: DriverContext,
  id: string,
  input: VehicleInput,
): Promise<Vehicle> {
  assertModelYear(input.year, now);
  const [vehicle] = await db
    .update(vehicles)
    .set(input)
    .where(buildOwnerCondition(userId, id))
    .returning()
    .catch(convertPlateConflict);
  if (!vehicle) throw createNotFoundError("Vehicle", id);
  return vehicle;
}

export function chooseActiveVehicle({ db: pool, userId }: DriverContext, id: string): Promise<void> {
  return pool.transaction(async (db) => {
    await lockUser(db, userId);
    await getOwnVehicle(db, userId, id);
    // The unique index is checked row by row, so the previous choice is cleared first.
    await db
      .update(vehicles)
      .set({ isActive: false })
      .where(and(eq(vehicles.userId, userId), eq(vehicles.isActive, true)));
    await db.update(vehicles).set({ isActive: true }).where(eq(vehicles.id, id));
  });
}

/** If the vehicle was the active one, the oldest remaining vehicle replaces it. */
export function removeVehicle(context: DriverContext, id: string): Promise<void> {
  const { userId } = context;
  return context.db.transaction(async (db) => {
    await lockUser(db, userId);
    const { isActive } = await getOwnVehicle(db, userId, id);
    await deleteVehicleRecords({ ...context, db }, { userId, vehicleId: id });
    await assertVehicleHasNoOpenRequest(db, id);
    await db.delete(vehicles).where(eq(vehicles.id, id));
    const [oldestVehicle] = isActive ? await listVehicles(db, userId) : [];
    if (oldestVehicle) await db.update(vehicles).set({ isActive: true }).where(eq(vehicles.id, oldestVehicle.id));
  });
}
