import type { Language } from "../account/tables";
import type { NotificationText } from "../notifications/service";
import type { RoadsideAction, RoadsideRequest } from "./tables";

export function buildNotificationText(
  action: RoadsideAction,
  { unitName, etaMinutes, cancelReason }: RoadsideRequest,
): Record<Language, NotificationText> {
  const englishEta = `${unitName} arrives in about ${etaMinutes} min.`;
  const indonesianEta = `${unitName} tiba sekitar ${etaMinutes} menit lagi.`;
  return {
    assign: {
      en: { title: "A unit is assigned to you", body: englishEta },
      id: { title: "Petugas sudah ditugaskan", body: indonesianEta },
    },
    reassign: {
      en: { title: "Another unit is taking over", body: englishEta },
      id: { title: "Petugas Anda diganti", body: indonesianEta },
    },
    update_eta: {
      en: { title: "New arrival time", body: englishEta },
      id: { title: "Perkiraan tiba diperbarui", body: indonesianEta },
    },
    depart: {
      en: { title: "Help is on the way", body: `${unitName} has left. Keep your phone close.` },
      id: { title: "Bantuan dalam perjalanan", body: `${unitName} sudah berangkat. Pastikan ponsel Anda aktif.` },
    },
    arrive: {
      en: { title: "Help has arrived", body: `${unitName} is at your location.` },
      id: { title: "Bantuan sudah tiba", body: `${unitName} sudah di lokasi Anda.` },
    },
    complete: {
      en: { title: "Roadside help is finished", body: "Have a safe trip." },
      id: { title: "Bantuan darurat selesai", body: "Hati-hati di jalan." },
    },
    cancel: {
      en: { title: "Your roadside request was cancelled", body: `Reason: ${cancelReason}` },
      id: { title: "Permintaan bantuan dibatalkan", body: `Alasan: ${cancelReason}` },
    },
  }[action];
}
