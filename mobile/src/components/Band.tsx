import { GAP } from "@/theme/theme";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({
    band: { padding: GAP, gap: 8, zIndex: 1 },
    top: { paddingBottom: 0 },
    bottom: { paddingTop: 6 },
});

/** What stays put above or below the part of a screen that scrolls. */
export function Band({ at, children }: PropsWithChildren<{ at: "top" | "bottom" }>): ReactNode {
    return <View style={[styles.band, styles[at]]}>{children}</View>;
}
