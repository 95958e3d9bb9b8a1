import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Type } from "./Type";

const styles = StyleSheet.create({ empty: { padding: 14, gap: 12, alignItems: "center" } });

export function Empty({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
    return (
        <View style={styles.empty}>
            <Type tone="muted" centred>
                {text}
            </Type>
            {children}
        </View>
    );
}
