import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { users } from "../../src/features/account/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";
import { getLocationId, insertSampleClaim } from "./claimBuilder";

const MINUTES_PER_DAY = 1440;

async function insertAyuClaims(context: Context, { ayu, staffId }: SampleAccounts): Promise<void> {
  const driver = { user: ayu, carColor: "#c9ced6" };
  const workshopId = await getLocationId(context, "Bengkel Sinar Jaya");

  const closed = await insertSampleClaim(context, staffId, {
    ...driver,
    reportedAt: [150, "08:15"],
    type: "other",
    description: "A branch fell on the car during the night's storm and broke the rear lamp.",
    landmark: "Carport at Jl. Bangka VIII",
  });
  await closed.bookSurvey("Branch Kemang", [148, "13:00"]);
  await closed.changeStatus([148, "13:40"], { status: "surveyed" });
  await closed.changeStatus([147, "10:20"], { status: "approved", approvedAmount: 1_750_000 });
  await closed.changeStatus([146, "09:00"], { status: "in_repair", workshopId });
  await closed.changeStatus([143, "15:30"], { status: "repair_done" });
  await closed.changeStatus([141, "11:05"], { status: "closed" });

  const open = await insertSampleClaim(context, staffId, {
    ...driver,
    reportedAt: [8, "18:42"],
    type: "collision",
    description: "A pickup ran into the back of my car at a red light. The bumper is dented and the lamp is cracked.",
    landmark: "Jl. Kemang Raya, at the Pejaten crossing",
    otherPartyName: "Wahyu Hidayat",
    otherPartyPhone: "+6281355504417",
    otherPartyPlate: "B 9127 FAD",
  });
  await open.bookSurvey("Branch Kemang", [5, "10:00"]);
  await open.changeStatus([5, "10:35"], { status: "surveyed" });
  await open.addDocument([5, "11:00"], "driver_license", "accepted");
  await open.addDocument([5, "11:00"], "registration", "accepted");
  await open.addNote([4, "09:10"], "The other driver has no insurance. Recovery is not worth pursuing at this amount.");
  await open.changeStatus([3, "14:10"], { status: "approved", approvedAmount: 4_850_000 });
  await open.addMessage([3, "14:32"], "driver", "Thank you! When can I bring the car in?");
  await open.addMessage([3, "15:04"], "staff", "Bengkel Sinar Jaya can take it tomorrow from 08:00. Bring your STNK.");
  await open.addMessage([3, "15:10"], "driver", "I'll be there at 08:30.");
  const repairEta = addCalendarDays(getCalendarDate(context.now, "WIB"), 8);
  await open.changeStatus([2, "09:05"], { status: "in_repair", workshopId, repairEta, note: "Bumper ordered" });
  await open.addMessage([1, "16:20"], "staff", "The bumper has arrived. Painting starts next.", { isRead: false });
}

async function insertQueueClaims(context: Context, { otherDrivers, staffId }: SampleAccounts): Promise<void> {
  const [budi, citra, dimas, eka, fajar] = otherDrivers.map(({ user }) => user);
  if (!budi || !citra || !dimas || !eka || !fajar) throw new Error(`Expected 5 drivers: count=${otherDrivers.length}`);

  const rejected = await insertSampleClaim(context, staffId, {
    user: eka,
    carColor: "#7a1f2b",
    reportedAt: [7, "07:30"],
    incidentDelayMinutes: 9 * MINUTES_PER_DAY,
    isLateNotice: true,
    isDrivable: false,
    type: "flood",
    description: "Water rose to the seats overnight while I was out of town. The engine does not start.",
  });
  await rejected.bookSurvey("Service Center Tebet", [4, "10:00"]);
  await rejected.changeStatus([4, "11:15"], { status: "surveyed" });
  await rejected.changeStatus([3, "09:30"], { status: "rejected", note: "The policy has no flood extension." });
  await rejected.addMessage([1, "19:45"], "driver", "Can I add flood cover for next time?", { isRead: false });

  const injury = await insertSampleClaim(context, staffId, {
    user: budi,
    carColor: "#2f3a48",
    reportedAt: [6, "21:10"],
    hasInjuries: true,
    type: "collision",
    description: "A motorcycle hit the rear corner as I turned. The rider hurt his wrist and went to a clinic.",
    landmark: "Jl. TB Simatupang, near the Cilandak exit",
  });
  await injury.bookSurvey("Service Center Fatmawati", [3, "13:30"]);
  await injury.changeStatus([3, "14:20"], { status: "surveyed" });
  await injury.addDocument([3, "14:30"], "driver_license", "accepted");
  await injury.addDocument([2, "08:45"], "id_card", "submitted");
  await injury.addNote([2, "09:00"], "Ask the clinic for its invoice before deciding the third-party part.");

  const citraReport = { user: citra, carColor: "#e9ebee", type: "collision" } as const;
  const surveyDue = await insertSampleClaim(context, staffId, {
    ...citraReport,
    reportedAt: [4, "12:05"],
    description: "I reversed into a pillar in the mall's car park.",
  });
  await surveyDue.bookSurvey("Branch Bandung", [1, "15:00"]);
  await insertSampleClaim(context, staffId, {
    ...citraReport,
    reportedAt: [4, "17:40"],
    description: "The rear lamp is also broken. I noticed it at home.",
  });

  const documentsDue = await insertSampleClaim(context, staffId, {
    user: dimas,
    carColor: "#1f4e79",
    reportedAt: [2, "06:50"],
    type: "theft",
    description: "Someone broke the rear lamp and took the spare wheel and both mirrors.",
  });
  await documentsDue.bookSurvey("Branch Kelapa Gading", [-3, "09:00"]);
  await documentsDue.addDocument([2, "09:15"], "police_report", "requested");

  const booked = await insertSampleClaim(context, staffId, {
    user: fajar,
    carColor: "#8c5a2b",
    reportedAt: [1, "17:25"],
    type: "collision",
    description: "A bus scraped the rear quarter while changing lanes.",
  });
  await booked.bookSurvey("Branch Kemang", [-2, "10:00"]);
}

export async function insertSampleClaims(context: Context, accounts: SampleAccounts): Promise<void> {
  // The histories are replayed through the real services, which would alert and e-mail each driver about old events.
  await context.db.update(users).set({ isClaimAlertEnabled: false });
  await insertAyuClaims(context, accounts);
  await insertQueueClaims(context, accounts);
  await context.db.update(users).set({ isClaimAlertEnabled: true });
}
