import type { vehicles as en } from "../en/vehicles";

export const vehicles: typeof en = {
  title: "Kendaraan",
  active: "Kendaraan aktif",
  activeNote: "Tampil di Beranda dan Biaya.",
  others: "Kendaraan lain",
  makeActive: "Jadikan aktif",
  editVehicle: "Ubah {{vehicle}}",
  kilometers: "{{value}} km",
  emptyTitle: "Belum ada kendaraan",
  emptyMessage: "Tambahkan mobil Anda untuk mencatat biaya dan mengingat perpanjangan STNK.",
  form: {
    editTitle: "Ubah kendaraan",
    plate: "Nomor polisi",
    make: "Merek",
    makePlaceholder: "Ketik atau pilih merek",
    model: "Model",
    modelPlaceholder: "Ketik atau pilih model",
    year: "Tahun",
    yearRange: "Masukkan tahun antara {{min}} dan {{max}}.",
    odometer: "Odometer",
    odometerHint: "Jika catatan biaya punya angka lebih tinggi, angka itu yang dipakai.",
    odometerInvalid: "Masukkan angka dalam kilometer, misalnya 48.210.",
    offline: "Anda sedang offline. Menyimpan kendaraan perlu koneksi.",
    saved: "{{vehicle}} disimpan",
  },
  deletion: {
    action: "Hapus kendaraan",
    title: "Hapus {{vehicle}}?",
    message: "Catatan biaya, struk, dan pengingatnya ikut terhapus permanen. Polis dan klaim Anda tetap ada.",
    done: "{{vehicle}} dihapus",
  },
  errors: {
    duplicate_plate: "Anda sudah punya kendaraan dengan nomor polisi ini.",
    vehicle_limit_reached: "Anda sudah punya 50 kendaraan. Hapus satu untuk menambah yang baru.",
    vehicle_has_open_request: "Kendaraan ini masih punya permintaan bantuan. Hapus setelah permintaan selesai.",
  },
};
