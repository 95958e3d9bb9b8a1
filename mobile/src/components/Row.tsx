import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", columnGap: 8 },
    spread: { justifyContent: "space-between" },
    wrap: { flexWrap: "wrap" },
});

export function Row({ spread, wrap, style, ...props }: ViewProps & { spread?: boolean; wrap?: boolean }): ReactNode {
    return <View {...props} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />;
}
