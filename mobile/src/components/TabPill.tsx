import { cardSurface, TAB_BAR_HEIGHT, themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Type } from "./Type";

const MARGIN = 22;
const useStyles = themed(palette => ({
    pill: {
        ...cardSurface(palette),
        position: "absolute",
        alignSelf: "center",
        flexDirection: "row",
        height: TAB_BAR_HEIGHT,
        padding: 3,
        borderRadius: 99,
    },
    highlight: { position: "absolute", top: 3, bottom: 3, left: 3, borderRadius: 99, backgroundColor: palette.raised },
    tab: { alignItems: "center", gap: 2 },
    badge: { position: "absolute", top: -2, right: 2 },
}));

export interface TabSpec {
    name: string;
    label: string;
    icon: IconName;
    badge?: ReactNode;
}

export function TabPill({
    tabs,
    index,
    onChoose,
}: {
    tabs: TabSpec[];
    index: number;
    onChoose: (name: string) => void;
}): ReactNode {
    const styles = useStyles();
    const width = Math.min(useWindowDimensions().width - 2 * MARGIN - 10, 310) / tabs.length;
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: withSpring(index * width, { duration: 350, dampingRatio: 0.75 }) }],
    }));
    return (
        <View role="tablist" style={[styles.pill, { bottom: useSafeAreaInsets().bottom + MARGIN }]}>
            <Animated.View style={[styles.highlight, { width }, slide]} />
            {tabs.map(({ name, label, icon, badge }, place) => (
                <Tappable
                    key={name}
                    role="tab"
                    aria-selected={place === index}
                    onPress={() => onChoose(name)}
                    style={[styles.tab, { width }]}
                >
                    <Icon name={icon} size={18} tone={place === index ? "text" : "muted"} />
                    <Type size="tiny" tone={place === index ? "text" : "muted"} maxFontSizeMultiplier={1.2}>
                        {label}
                    </Type>
                    <View style={styles.badge}>{badge}</View>
                </Tappable>
            ))}
        </View>
    );
}
