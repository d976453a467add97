import type { UserNotification } from "../notifications/service";
import type { Quote } from "./tables";

/** An offer and a closing by staff alert the driver. Other changes have no text. */
export function buildQuoteNotificationText({ state, premiumOffer, make, model }: Quote): UserNotification["text"] {
  const vehicleName = `${make} ${model}`;
  if (state === "offered") {
    return {
      en: {
        title: "Your quote is ready",
        body: `Rp${premiumOffer?.toLocaleString("en")} a year for your ${vehicleName}.`,
      },
      id: {
        title: "Penawaran Anda sudah siap",
        body: `Rp${premiumOffer?.toLocaleString("id")} per tahun untuk ${vehicleName} Anda.`,
      },
    };
  }
  if (state === "closed") {
    return {
      en: { title: "Quote closed", body: `We closed the quote for your ${vehicleName}.` },
      id: { title: "Penawaran ditutup", body: `Penawaran untuk ${vehicleName} Anda telah kami tutup.` },
    };
  }
  return undefined;
}
