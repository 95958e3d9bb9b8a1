import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({ fill: { flex: 1, gap: 2 } });

/** Lines of text that take the rest of a row. */
export function Fill({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.fill}>{children}</View>;
}
