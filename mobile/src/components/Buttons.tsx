import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });

/** Buttons side by side, wrapping when the screen is narrow or the text is large. */
export function Buttons({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.buttons}>{children}</View>;
}
