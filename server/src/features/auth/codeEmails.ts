import type { Email } from "../../mail/mailer";
import type { Language } from "../account/tables";
import type { CodePurpose } from "./tables";

type EmailContent = Omit<Email, "to">;

interface CodeEmailTexts {
  instructions: Record<CodePurpose, string>;
  formatSubject(code: string): string;
  formatWarning(lifetimeMinutes: number): string;
  accountExists: EmailContent;
  accountMissing: EmailContent;
}

const TEXTS: Record<Language, CodeEmailTexts> = {
  en: {
    instructions: {
      sign_in: "Enter this code in the Kemudi app to sign in:",
      sign_up: "Enter this code in the Kemudi app to create your account:",
      password_reset: "Enter this code in the Kemudi app to set a new password:",
      account_deletion: "Enter this code in the Kemudi app to delete your account for good:",
    },
    formatSubject: (code) => `${code} is your Kemudi code`,
    formatWarning: (lifetimeMinutes) =>
      `It works once, for ${lifetimeMinutes} minutes. Never share it: our staff will not ask for it. If you did not ask for a code, ignore this e-mail.`,
    accountExists: {
      subject: "You already have a Kemudi account",
      text: "Someone tried to create a Kemudi account with this address, which already has one.\n\nIf that was you, go back to Sign in. Choose “Forgot password?” if you need a new password. Otherwise, ignore this e-mail.",
    },
    accountMissing: {
      subject: "This address has no Kemudi account",
      text: "Someone asked for a Kemudi code for this address, which has no account.\n\nIf that was you, try your other addresses or choose “Create account” in the app. Otherwise, ignore this e-mail.",
    },
  },
  id: {
    instructions: {
      sign_in: "Masukkan kode ini di aplikasi Kemudi untuk masuk:",
      sign_up: "Masukkan kode ini di aplikasi Kemudi untuk membuat akun Anda:",
      password_reset: "Masukkan kode ini di aplikasi Kemudi untuk membuat kata sandi baru:",
      account_deletion: "Masukkan kode ini di aplikasi Kemudi untuk menghapus akun Anda secara permanen:",
    },
    formatSubject: (code) => `${code} adalah kode Kemudi Anda`,
    formatWarning: (lifetimeMinutes) =>
      `Kode berlaku ${lifetimeMinutes} menit dan hanya bisa dipakai sekali. Jangan berikan kepada siapa pun, termasuk petugas kami. Jika Anda tidak meminta kode, abaikan e-mail ini.`,
    accountExists: {
      subject: "Anda sudah punya akun Kemudi",
      text: "Ada yang mencoba membuat akun Kemudi dengan alamat ini, padahal alamat ini sudah terdaftar.\n\nJika itu Anda, kembali ke halaman Masuk. Pilih “Lupa kata sandi?” jika perlu kata sandi baru. Jika bukan, abaikan e-mail ini.",
    },
    accountMissing: {
      subject: "Alamat ini belum terdaftar di Kemudi",
      text: "Ada yang meminta kode Kemudi untuk alamat ini, padahal alamat ini belum terdaftar.\n\nJika itu Anda, coba alamat Anda yang lain atau pilih “Buat akun” di aplikasi. Jika bukan, abaikan e-mail ini.",
    },
  },
};

export function buildCodeEmail(
  language: Language,
  { purpose, code, lifetimeMinutes }: { purpose: CodePurpose; code: string; lifetimeMinutes: number },
): EmailContent {
  const texts = TEXTS[language];
  return {
    subject: texts.formatSubject(code),
    text: [texts.instructions[purpose], code, texts.formatWarning(lifetimeMinutes)].join("\n\n"),
  };
}

/** Tells the address's owner, and nobody else, why a request brought no code. */
export function buildNoCodeEmail(language: Language, hasAccount: boolean): EmailContent {
  return hasAccount ? TEXTS[language].accountExists : TEXTS[language].accountMissing;
}
