import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactElement } from "react";
import { useAccount } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { LocalPhoto } from "@/lib/adapters/types";

interface PhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  /** A file on the phone, or the ID of a photo on the server. */
  photo: LocalPhoto | string;
  size?: "full" | "thumbnail";
  label: string;
}

export function Photo({ photo, size = "thumbnail", label, style, contentFit }: PhotoProps): ReactElement {
  const { photos } = useAccount();
  const { colors } = useTheme();
  const source = useMemo(
    () => (typeof photo === "string" ? photos.getRemoteSource(photo, size) : { uri: photos.getLocalUri(photo) }),
    [photos, photo, size],
  );
  return (
    <Image
      accessible
      alt={label}
      source={source}
      recyclingKey={source.uri}
      contentFit={contentFit}
      style={[{ backgroundColor: colors.border }, style]}
    />
  );
}
