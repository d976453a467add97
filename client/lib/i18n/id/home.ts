import type { home as en } from "../en/home";

export const home: typeof en = {
  greetings: {
    morning: "Selamat pagi",
    midday: "Selamat siang",
    afternoon: "Selamat sore",
    evening: "Selamat malam",
    welcome: "Selamat datang",
  },
  offline: "Anda sedang offline. Telepon tetap bisa.",
  activeVehicle: "Kendaraan aktif",
  switchVehicle: "{{vehicle}}. Ganti kendaraan",
  addCarTitle: "Tambahkan mobil Anda",
  addCarMessage: "Catat biaya BBM dan servis, dan jangan sampai telat perpanjang.",
  tiles: {
    claim: "Klaim",
    roadside: "Darurat",
    policies: "Polis",
    quote: "Cek premi",
    addFuel: "Isi BBM",
    nearby: "Terdekat",
    friends: "Teman",
    news: "Berita",
  },
  more: {
    signedInAs: "Masuk sebagai",
    insurance: "Mobil dan asuransi",
    community: "Di jalan",
    account: "Akun",
    rows: {
      vehicles: { title: "Kendaraan", detail: "Daftar mobil dan yang aktif" },
      policies: { title: "Polis", detail: "Jaminan dan kartu polis Anda" },
      claims: { title: "Klaim saya", detail: "Lapor dan pantau perbaikan" },
      quotes: { title: "Penawaran saya", detail: "Tanyakan harga premi" },
      roadside: { title: "Bantuan darurat", detail: "Derek, aki, ban, dan riwayatnya" },
      friends: { title: "Teman", detail: "Saling pantau saat touring" },
      news: { title: "Berita dan acara", detail: "Kabar otomotif dan kopdar" },
      inbox: { title: "Kotak masuk", detail: "Pesan dan promo dari kami" },
      settings: { title: "Pengaturan", detail: "Profil, notifikasi, dan bahasa" },
    },
  },
};
