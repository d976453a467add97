export function ProfileLanguageSync(): null {
  return null;
}
