import { subDays } from "date-fns";
import { getOnlyRow } from "../../src/db/database";
import { hashPassword } from "../../src/domain/secrets";
import { users } from "../../src/features/account/tables";
import { saveStaffAccount } from "../../src/features/staff/service";
import { vehicles } from "../../src/features/vehicles/tables";
import type { Context } from "../../src/http/route";

export const SAMPLE_PASSWORD = "kemudi-dev-password";

export interface SampleAccounts {
  staffId: string;
  /** The main test login, with history in every feature. */
  ayu: typeof users.$inferSelect;
  /** Ayu's active vehicle, B 1234 KMD. */
  avanza: typeof vehicles.$inferSelect;
  /** Ayu's second vehicle, B 2871 SRY. */
  brio: typeof vehicles.$inferSelect;
  /** Drivers who fill the staff queues and Ayu's group, each with one vehicle. */
  otherDrivers: { user: typeof users.$inferSelect; vehicle: typeof vehicles.$inferSelect }[];
}

const OTHER_DRIVERS = [
  { name: "Budi Santoso", plate: "B 1902 TZR", make: "Mitsubishi", model: "Xpander", year: 2022 },
  { name: "Citra Maharani", plate: "D 1457 AKL", make: "Honda", model: "HR-V", year: 2023 },
  { name: "Dimas Prasetyo", plate: "B 2230 UYT", make: "Toyota", model: "Kijang Innova", year: 2020 },
  { name: "Eka Wulandari", plate: "F 1688 DN", make: "Suzuki", model: "Ertiga", year: 2019 },
  { name: "Fajar Nugroho", plate: "B 1045 PQA", make: "Daihatsu", model: "Terios", year: 2021 },
];

export async function insertSampleAccounts(context: Context): Promise<SampleAccounts> {
  const { db, now } = context;
  const createdAt = subDays(now, 240);
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);

  async function insertUser(name: string, phone: string): Promise<SampleAccounts["ayu"]> {
    const email = `${name.split(" ")[0]?.toLowerCase()}@kemudi.test`;
    return getOnlyRow(
      await db.insert(users).values({ email, name, phone, passwordHash, language: "en", createdAt }).returning(),
    );
  }

  async function insertVehicle(
    values: Omit<typeof vehicles.$inferInsert, "createdAt">,
  ): Promise<SampleAccounts["brio"]> {
    return getOnlyRow(
      await db
        .insert(vehicles)
        .values({ ...values, createdAt })
        .returning(),
    );
  }

  const ayu = await insertUser("Ayu Lestari", "+6281255501000");
  const otherDrivers: SampleAccounts["otherDrivers"] = [];
  for (const [index, { name, ...vehicle }] of OTHER_DRIVERS.entries()) {
    const user = await insertUser(name, `+628125550200${index}`);
    otherDrivers.push({
      user,
      vehicle: await insertVehicle({ ...vehicle, userId: user.id, odometerKm: 21_000 + index * 9500, isActive: true }),
    });
  }

  return {
    staffId: await saveStaffAccount(context, {
      email: "staff@kemudi.test",
      name: "Rina Hartono",
      password: SAMPLE_PASSWORD,
    }),
    ayu,
    avanza: await insertVehicle({
      userId: ayu.id,
      plate: "B 1234 KMD",
      make: "Toyota",
      model: "Avanza",
      year: 2021,
      odometerKm: 41_000,
      isActive: true,
    }),
    brio: await insertVehicle({
      userId: ayu.id,
      plate: "B 2871 SRY",
      make: "Honda",
      model: "Brio",
      year: 2018,
      odometerKm: 72_400,
    }),
    otherDrivers,
  };
}
