import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end", gap: 3, maxWidth: "55%" } });

/** Lines stacked at the end of a row. */
export function Trailing({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.trailing}>{children}</View>;
}
