import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
// Reanimated skips the spring when the system asks for reduced motion.
const SPRING = { damping: 18, mass: 0.4, stiffness: 260 };

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** The base of every control. It springs when pressed, and cannot be used without a label. */
export function Touchable({
  label,
  role = "button",
  disabled,
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, disabled && { opacity: 0.5 }, animatedStyle]}
      {...props}
    />
  );
}
