import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getTint, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** What Feather lacks, on its 24-unit grid. */
const CUSTOM_ICON_PATHS = {
  car: "M5 17H3a1 1 0 0 1-1-1v-3a2 2 0 0 1 1.5-1.9L5 10.5 7.4 6.9A2 2 0 0 1 9 6h4.5a2 2 0 0 1 1.5.7l3.3 3.8 2.2.6A2 2 0 0 1 22 13v3a1 1 0 0 1-1 1h-2M9 17h6M5 10.5h13M5 17a2 2 0 1 0 4 0 2 2 0 1 0-4 0M15 17a2 2 0 1 0 4 0 2 2 0 1 0-4 0",
  fuel: "M4 21V5a2 2 0 0 1 2-2h6a2 2 0 0 1 2 2v16M2.5 21h13M4 10h10M14 14h1.5a1.5 1.5 0 0 1 1.5 1.5V17a2 2 0 0 0 4 0V9.5L17.5 6",
  tire: "M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M6.5 12a5.5 5.5 0 1 0 11 0 5.5 5.5 0 1 0-11 0M12 12V6.5M12 12l4.7 2.8M12 12l-4.7 2.8",
  "tow-truck":
    "M5 18H2v-4h12V8h4l4 5v5h-2M9 18h7M12 14 4 4v5a1.5 1.5 0 0 1-1.5 1.5M5 18a2 2 0 1 0 4 0 2 2 0 1 0-4 0M16 18a2 2 0 1 0 4 0 2 2 0 1 0-4 0",
  parking: "M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2M9.5 17V7H13a3 3 0 0 1 0 6H9.5",
  "steering-wheel":
    "M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M2.2 10.6c3-1.2 6.4-1.8 9.8-1.8s6.8.6 9.8 1.8M12 15v7M9.5 12.3a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0",
};

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName = CustomIconName | keyof typeof Feather.glyphMap;

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? colors[tone ?? "text"];
  return (
    <View aria-hidden>
      {isCustomIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={CUSTOM_ICON_PATHS[name]}
            fill="none"
            stroke={strokeColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={strokeColor} />
      )}
    </View>
  );
}

/** An icon on its tint. */
export function IconTile({ name, tone = "primary", size = 40 }: Omit<IconProps, "color">): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = getTint(colors[tone]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}
