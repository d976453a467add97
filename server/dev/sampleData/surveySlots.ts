import { ne } from "drizzle-orm";
import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { insurerLocations } from "../../src/features/insurerLocations/tables";
import { createSlotBatch } from "../../src/features/surveySlots/schedule";
import type { Context } from "../../src/http/route";

/** Four weeks of slots: branches on weekdays, service centers also on Saturday. */
export async function insertSampleSurveySlots(context: Context): Promise<void> {
  const startDate = getCalendarDate(context.now, "WIB");
  const locations = await context.db.select().from(insurerLocations).where(ne(insurerLocations.kind, "workshop"));
  for (const { id, kind } of locations) {
    const schedule =
      kind === "branch"
        ? { weekdays: [1, 2, 3, 4, 5], times: ["09:00", "10:00", "13:00", "15:00"], capacity: 3 }
        : { weekdays: [1, 2, 3, 4, 5, 6], times: ["08:30", "10:00", "11:30", "13:30", "15:00"], capacity: 2 };
    await createSlotBatch(context, { ...schedule, locationId: id, startDate, endDate: addCalendarDays(startDate, 28) });
  }
}
