import type { news as en } from "../en/news";

export const news: typeof en = {
  title: "Berita dan acara",
  refresh: "Muat ulang",
  publishedOn: "Terbit {{date}}",
  imageLabel: "Gambar untuk {{title}}",
  unavailable: { title: "Sudah tidak tersedia", message: "Konten ini sudah berakhir atau dihapus." },
  news: { tab: "Berita", emptyTitle: "Belum ada berita", emptyMessage: "Kabar dan tips otomotif akan muncul di sini." },
  events: {
    tab: "Acara",
    detailTitle: "Acara",
    emptyTitle: "Belum ada acara",
    emptyMessage: "Pameran otomotif dan kopdar di seluruh Indonesia akan muncul di sini.",
    ended: "Selesai",
    inDays_one: "{{count}} hari lagi",
    inDays_other: "{{count}} hari lagi",
  },
};
