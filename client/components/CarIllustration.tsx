import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { fixedColors } from "@/constants/theme";

export function CarIllustration({
  color = fixedColors.summaryLabel,
  width = 200,
}: {
  color?: string;
  width?: number;
}): ReactElement {
  return (
    <Svg width={width} height={width * 0.42} viewBox="0 0 200 84" aria-hidden>
      <G fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M35 66H14a6 6 0 0 1-6-6V48c0-5 3-9 8-10l15-3 17-21c3-4 8-6 13-6h50c5 0 10 2 14 5l26 21 29 6c8 2 12 7 12 14v6a6 6 0 0 1-6 6h-19M65 66h72" />
        <Path d="M45 35l12-16c1-1 3-2 5-2h22v18zM93 17h17c3 0 6 1 8 3l18 15H93zM97 44h8M180 49h8M12 48h7" />
        <Circle cx={50} cy={66} r={14} />
        <Circle cx={50} cy={66} r={5} />
        <Circle cx={152} cy={66} r={14} />
        <Circle cx={152} cy={66} r={5} />
      </G>
    </Svg>
  );
}
