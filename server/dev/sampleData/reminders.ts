import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { policies } from "../../src/features/policies/tables";
import { updatePolicyReminders } from "../../src/features/sync/policyReminders";
import { NOTICE_DAYS, reminders } from "../../src/features/sync/tables";
import { reserveVersions } from "../../src/features/sync/versions";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

export async function insertSampleReminders(context: Context, { ayu, avanza, brio }: SampleAccounts): Promise<void> {
  const { db, now } = context;
  const samples = [
    { type: "parking", title: "Parking permit", dueInDays: -2, repeatMonths: 1, vehicleId: avanza.id },
    { type: "registration", title: "Vehicle tax (STNK)", dueInDays: 7, repeatMonths: 12, vehicleId: avanza.id },
    { type: "registration", title: "Vehicle tax (STNK)", dueInDays: 158, repeatMonths: 12, vehicleId: brio.id },
    { type: "license", title: "Driving license (SIM A)", dueInDays: 274, repeatMonths: 60, vehicleId: null },
    { type: "plate_replacement", title: "Plate replacement", dueInDays: 523, repeatMonths: 60, vehicleId: brio.id },
  ] as const;
  const firstVersion = await reserveVersions(db, ayu.id, samples.length);
  await db.insert(reminders).values(
    samples.map(({ dueInDays, ...sample }, index) => {
      const dueDate = addCalendarDays(getCalendarDate(now, "WIB"), dueInDays);
      return {
        ...sample,
        id: randomUUID(),
        userId: ayu.id,
        dueDate,
        anchorDay: Number(dueDate.slice(8)),
        noticeDays: NOTICE_DAYS.filter((day) => day < sample.repeatMonths * 30),
        updatedAt: now.getTime(),
        version: firstVersion + index,
      };
    }),
  );

  const linkedPolicies = await db.select({ id: policies.id }).from(policies).where(eq(policies.userId, ayu.id));
  await updatePolicyReminders(
    context,
    linkedPolicies.map(({ id }) => id),
  );
}
