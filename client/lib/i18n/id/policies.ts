import type { policies as en } from "../en/policies";

export const policies: typeof en = {
  statuses: { active: "Aktif", expiring: "Segera berakhir", upcoming: "Belum mulai", expired: "Berakhir" },
  coverages: {
    comprehensive: {
      name: "Komprehensif",
      description: "All risk: menanggung perbaikan, dari penyok sampai tabrakan berat, serta mobil yang dicuri.",
    },
    total_loss_only: {
      name: "Kerugian total (TLO)",
      description: "Hanya menanggung jika mobil dicuri, atau biaya perbaikan minimal 75% dari harganya.",
    },
  },
  extensions: {
    flood: "Banjir",
    earthquake: "Gempa bumi",
    riot: "Huru-hara",
    terrorism: "Terorisme",
    third_party: "Tanggung jawab pihak ketiga",
    personal_accident: "Kecelakaan diri",
  },
  card: { from: "Mulai", until: "Sampai", period: "{{from}} – {{until}}" },
  list: {
    title: "Polis",
    emptyTitle: "Belum ada polis terhubung",
    emptyMessage: "Hubungkan polis untuk melaporkan klaim dan membuka kartunya, bahkan tanpa sinyal.",
    getQuote: "Minta penawaran",
  },
  detail: {
    title: "Kartu polis",
    offline: "Anda sedang offline. Kartu ini tersimpan di ponsel.",
    expiring: "Perlindungan Anda berakhir pada {{date}}.",
    expired: "Perlindungan Anda sudah berakhir pada {{date}}.",
    hotline: "Layanan bantuan",
    coverage: "Jaminan",
    sumInsured: "Harga pertanggungan, batas ganti rugi",
    deductible: "Risiko sendiri, Anda bayar di setiap klaim",
    extensions: "Perluasan jaminan",
    noExtensions: "Tanpa perluasan",
    noExtensionsHint: "Kerusakan akibat banjir, gempa, dan huru-hara tidak ditanggung.",
    otherPeriods: "Periode lain",
    reportClaim: "Lapor klaim",
    unlinkedTitle: "Polis ini tidak lagi terhubung",
    unlinkedMessage: "Klaim Anda tetap ada di Klaim saya. Jika polis ini milik Anda, hubungkan kembali.",
  },
  link: {
    title: "Hubungkan polis",
    headline: "Polis Anda di ponsel",
    introduction: "Lapor klaim, buka kartu polis tanpa sinyal, dan dapatkan pengingat sebelum polis berakhir.",
    offline: "Perlu koneksi untuk menghubungkan polis.",
    policyNumber: "Nomor polis",
    policyNumberHint: "Tertera di bagian atas ikhtisar polis Anda.",
    plate: "Pelat nomor",
    oneAccount: "Satu polis hanya bisa terhubung ke satu akun.",
    callUs: "Hubungi kami",
    submit: "Hubungkan",
    success: "Polis terhubung. Pengingat perpanjangan sudah dibuat.",
  },
  errors: {
    policy_link_failed:
      "Polis ini tidak bisa dihubungkan. Periksa nomor polis dan pelat nomor. Jika sudah benar, hubungi kami.",
  },
};
