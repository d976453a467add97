import { useEffect } from "react";
import { useProfile, useUpdateProfile } from "@/hooks/queries/profile";
import { useLanguage } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Saves the app's language to the profile, because the server writes notifications and e-mail in it. */
export function ProfileLanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: profile, dataUpdatedAt } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile({ isErrorHandled: true });
  const isOutdated = profile !== undefined && profile.language !== language;

  // With `dataUpdatedAt`, a failed save is repeated after the profile's next refresh.
  useEffect(() => {
    if (isOutdated && isOnline) updateProfile({ language });
  }, [isOutdated, isOnline, language, dataUpdatedAt, updateProfile]);

  return null;
}
