import { randomUUID } from "node:crypto";
import { addHours, min } from "date-fns";
import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { contentItems, inboxStates, type ContentItem } from "../../src/features/content/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";
import { drawIllustration, type Illustration } from "./contentIllustrations";
import { insertSamplePhoto } from "./images";

interface SampleItem extends Pick<ContentItem, "kind" | "title" | "body"> {
  /** Days from now. Undefined for a draft. */
  publishingDay?: number;
  expiryDay?: number;
  event?: { day: number; city: string; venue: string };
  illustration?: Illustration;
  isRead?: boolean;
}

const SAMPLE_ITEMS: SampleItem[] = [
  {
    kind: "message",
    title: "Free rainy season check",
    body: "Have your brakes, wipers, lights and tires checked at any of our service centers, at no charge.\n\nIt takes about 30 minutes and needs no booking. Show your policy in the app at the desk.",
    publishingDay: -0.1,
    expiryDay: 30,
    illustration: { scenery: "rain", skyColors: ["#31507a", "#8fb3d1"], carColor: "#f4f7fb" },
  },
  {
    kind: "message",
    title: "Renew early and save 10%",
    body: "Renew at least 14 days before your policy ends and we take 10% off the premium. Ask for a quote in the app to see your price.",
    publishingDay: -2,
  },
  {
    kind: "message",
    title: "Welcome to Kemudi",
    body: "Link your policy to report a claim or call for roadside help from your phone. Claims from the app get priority at the survey.",
    publishingDay: -40,
    isRead: true,
  },
  {
    kind: "message",
    title: "Branch hours over the long weekend",
    body: "Our branches close at 12:00 on Friday. The assistance line stays open day and night.",
    publishingDay: 5,
    expiryDay: 12,
  },
  { kind: "message", title: "Refer a friend", body: "Get a fuel voucher when a friend takes out a policy." },
  {
    kind: "news",
    title: "What to do when your car meets a flood",
    body: "If the water is above half the height of your wheels, turn around.\n\nIf the engine stops in water, do not start it again: water in the cylinders can destroy it. Switch the ignition off, get everyone to a safe place and call for a tow.\n\nTake photos of the water level before the car is moved. They speed up your claim.",
    publishingDay: -1,
    illustration: { scenery: "rain", skyColors: ["#1d3557", "#5fa8b8"], carColor: "#ffb300" },
  },
  {
    kind: "news",
    title: "Five checks before a long trip",
    body: "1. Tire pressure, including the spare.\n2. Engine oil and coolant.\n3. Wipers and lights.\n4. Your toll card's balance.\n5. The dates on your SIM and STNK.\n\nOn the road, rest for 30 minutes after every four hours.",
    publishingDay: -4,
    illustration: { scenery: "mountains", skyColors: ["#f08a5d", "#ffe0a3"], carColor: "#0055b3" },
  },
  {
    kind: "news",
    title: "Small habits that save fuel in city traffic",
    body: "Accelerate gently, keep your distance and take out what you do not need to carry. Log each full tank in Expenses to see the difference.",
    publishingDay: -11,
    illustration: { scenery: "city", skyColors: ["#4aa3df", "#d5ecfa"], carColor: "#cc1b1b" },
  },
  {
    kind: "event",
    title: "Nusantara Motor Week",
    body: "New models, test drives and a hall of electric cars. Policyholders enter free on the opening day.",
    publishingDay: -6,
    event: { day: 9, city: "Jakarta", venue: "JIExpo Kemayoran" },
    illustration: { scenery: "stage", skyColors: ["#14124a", "#6b3fc4"], carColor: "#f4f7fb" },
  },
  {
    kind: "event",
    title: "Highland Touring Day",
    body: "A relaxed convoy to Lembang, leaving at 07:00. Create a group in Friends to keep each other on the map.",
    publishingDay: -8,
    event: { day: 26, city: "Bandung", venue: "Lapangan Gasibu" },
    illustration: { scenery: "mountains", skyColors: ["#5bb5e0", "#e3f6ef"], carColor: "#ffb300" },
  },
  {
    kind: "event",
    title: "Defensive driving clinic",
    body: "Instructors teach emergency braking and driving on a wet road, in your own car.",
    publishingDay: -35,
    event: { day: -12, city: "Surabaya", venue: "Grand City Convex" },
  },
];

export async function insertSampleContent(context: Context, { ayu }: SampleAccounts): Promise<void> {
  const { db, now } = context;
  const getTime = (day: number | undefined): Date | null => (day === undefined ? null : addHours(now, day * 24));
  for (const { publishingDay, expiryDay, event, illustration, isRead, ...text } of SAMPLE_ITEMS) {
    const id = randomUUID();
    const publishedAt = getTime(publishingDay);
    const svg = illustration && drawIllustration(illustration);
    await db.insert(contentItems).values({
      ...text,
      id,
      imageId: svg && (await insertSamplePhoto(context, { svg, userId: null, purpose: "content" })),
      publishedAt,
      expiresAt: getTime(expiryDay),
      eventDate: event && addCalendarDays(getCalendarDate(now, "WIB"), event.day),
      city: event?.city,
      venue: event?.venue,
      isAnnounced: text.kind === "message" && publishedAt !== null && publishedAt <= now,
      createdAt: min([publishedAt ?? now, now]),
    });
    if (isRead) await db.insert(inboxStates).values({ userId: ayu.id, messageId: id, readAt: publishedAt });
  }
}
