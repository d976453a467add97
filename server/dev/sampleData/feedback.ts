import { subHours } from "date-fns";
import { feedback } from "../../src/features/feedback/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

const SAMPLE_FEEDBACK = [
  {
    hoursAgo: 5,
    subject: "Derek datang cepat",
    text: "Aki soak di basement kantor, petugas sampai dalam 25 menit. Perkiraan waktunya di aplikasi pas. Terima kasih, Pak Joko!",
  },
  {
    hoursAgo: 31,
    subject: "Saturday surveys in Bandung",
    text: "I work on weekdays and the Bandung branch only had slots before 15:00.\n\nCould you open a few on Saturday morning?",
  },
  {
    hoursAgo: 76,
    subject: "Kategori tol dan parkir",
    text: "Pengeluaran terbesar saya setelah bensin adalah tol. Sekarang saya catat di Lainnya, akan lebih enak kalau ada kategorinya sendiri.",
  },
  {
    hoursAgo: 190,
    subject: "The STNK reminder saved me a fine",
    text: "I had forgotten the annual tax completely. The reminder came a week before, in time to pay at the Samsat drive-through.",
  },
  {
    hoursAgo: 410,
    subject: "Bengkel rekanan di Bogor",
    text: "Bengkel rekanan terdekat dari rumah saya ada di Depok. Apakah ada rencana menambah bengkel di Bogor?",
  },
];

export async function insertSampleFeedback({ db, now }: Context, { ayu, otherDrivers }: SampleAccounts): Promise<void> {
  await db.insert(feedback).values(
    SAMPLE_FEEDBACK.map(({ hoursAgo, ...entry }, index) => ({
      ...entry,
      userId: (otherDrivers[index]?.user ?? ayu).id,
      createdAt: subHours(now, hoursAgo),
    })),
  );
}
