import type { auth as en } from "../en/auth";

export const auth: typeof en = {
  tagline: "Klaim, bantuan darurat, dan biaya mobil dalam satu aplikasi.",
  signIn: "Masuk",
  signInByCode: "Masuk dengan kode",
  forgotPassword: "Lupa kata sandi?",
  newHere: "Belum punya akun?",
  createAccount: "Buat akun",
  saveAndSignIn: "Simpan dan masuk",
  sessionExpired: "Masuk lagi untuk melanjutkan. Data yang belum terkirim masih ada di ponsel ini.",
  accountDeleted: "Akun Anda sudah dihapus.",
  offline: "Anda sedang offline. Masuk perlu koneksi, tetapi Anda tetap bisa menelepon.",
  offlineStep: "Anda sedang offline. Langkah ini perlu koneksi.",
  flows: {
    sign_in: {
      title: "Masuk dengan kode",
      heading: "Tanpa kata sandi",
      message: "Masukkan e-mail akun Anda. Kami akan mengirim kode 6 digit.",
    },
    sign_up: {
      title: "Buat akun",
      heading: "Mulai dari e-mail Anda",
      message: "Kami kirim kode 6 digit untuk verifikasi. Kabar klaim juga akan dikirim ke alamat ini.",
    },
    password_reset: {
      title: "Atur ulang kata sandi",
      heading: "Lupa kata sandi?",
      message: "Kami kirim kode 6 digit untuk membuat kata sandi baru. Akun Anda akan keluar dari ponsel lain.",
    },
  },
  fields: {
    email: "E-mail",
    emailPlaceholder: "nama@mail.com",
    password: "Kata sandi",
    newPassword: "Kata sandi baru",
    passwordRequired: "Masukkan kata sandi Anda.",
    passwordLength: "Gunakan minimal {{minLength}} karakter.",
    name: "Nama lengkap",
    phone: "Nomor HP",
    phoneHint: "Kami menghubungi nomor ini untuk urusan klaim dan bantuan darurat.",
  },
  code: {
    label: "Kode 6 digit",
    send: "Kirim kode",
    sentTitle: "Cek e-mail Anda",
    sentMessage: "Kami mengirim e-mail ke {{email}}. Kode berlaku 10 menit. Jika belum masuk, cek folder spam.",
    incomplete: "Masukkan 6 digit kode dari e-mail.",
    resend: "Kirim ulang kode",
    resendIn: "Kirim ulang dalam {{seconds}} detik",
    resent: "Terkirim. Hanya kode terbaru yang berlaku.",
  },
  errors: {
    invalid_credentials: "E-mail atau kata sandi salah. Coba lagi, atau masuk dengan kode.",
    invalid_code: "Kode salah atau kedaluwarsa. Cek e-mail terbaru, atau minta kode baru.",
  },
};
