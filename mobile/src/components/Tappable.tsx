import { TOUCH } from "@/theme/theme";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const Springy = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 200, dampingRatio: 0.7 };
const styles = StyleSheet.create({ target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" } });

interface Props extends Omit<PressableProps, "style" | "onPress"> {
    style?: StyleProp<ViewStyle>;
    onPress: () => unknown;
}

export function Tappable({ style, onPress, disabled, ...props }: Props): ReactNode {
    const depth = useSharedValue(0);
    const pressed = useAnimatedStyle(() => ({
        opacity: disabled ? 0.45 : 1 - 0.25 * depth.get(),
        transform: [{ scale: 1 - 0.03 * depth.get() }],
    }));
    const press = (): void => {
        if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
    };
    return (
        <Springy
            role="button"
            {...props}
            disabled={disabled}
            onPress={press}
            onPressIn={() => depth.set(withSpring(1, SPRING))}
            onPressOut={() => depth.set(withSpring(0, SPRING))}
            style={[styles.target, style, pressed]}
        />
    );
}
