import { GAP, TAB_BAR_HEIGHT } from "@/theme/theme";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

const styles = StyleSheet.create({
    content: { padding: GAP, gap: GAP },
    underTabs: { paddingBottom: TAB_BAR_HEIGHT + 3 * GAP },
    centred: { flexGrow: 1, justifyContent: "center" },
});

export function Scroll({
    underTabs,
    centred,
    children,
}: PropsWithChildren<{ underTabs?: boolean; centred?: boolean }>): ReactNode {
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, underTabs && styles.underTabs, centred && styles.centred]}
        >
            {children}
        </ScrollView>
    );
}
