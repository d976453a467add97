import type { inbox as en } from "../en/inbox";

export const inbox: typeof en = {
  title: "Kotak masuk",
  messageTitle: "Pesan",
  buttonLabel_one: "Kotak masuk, {{count}} pesan belum dibaca",
  buttonLabel_other: "Kotak masuk, {{count}} pesan belum dibaca",
  unread: "Belum dibaca",
  unreadCount_one: "{{count}} belum dibaca",
  unreadCount_other: "{{count}} belum dibaca",
  allRead: "Semua sudah dibaca",
  empty: {
    title: "Belum ada pesan",
    message: "Promo dan info dari kami akan muncul di sini.",
    action: "Baca berita",
  },
  delete: {
    label: "Hapus pesan",
    title: "Hapus pesan ini?",
    message: "Pesan akan hilang dari kotak masuk Anda dan tidak bisa dikembalikan.",
    done: "Pesan dihapus",
  },
};
