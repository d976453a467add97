import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { IconTile, type IconName } from "@/components/Icon";
import { Stack } from "@/components/Stack";

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <Stack gap="md">
      <IconTile name={icon} size={56} />
      <Stack gap="xs">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="small" tone="neutral">
          {message}
        </AppText>
      </Stack>
    </Stack>
  );
}
