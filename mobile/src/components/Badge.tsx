import { useWords } from "@/services/preferences";
import { themed } from "@/theme/theme";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    badge: { minWidth: 19, paddingHorizontal: 5, paddingVertical: 2, borderRadius: 99, backgroundColor: palette.accent },
}));

export function Badge({ count, of = "unread" }: { count?: number; of?: "unread" | "waiting" }): ReactNode {
    const styles = useStyles();
    const words = useWords(generalWords);
    if (!count) return null;
    return (
        <View role="img" aria-label={words[of](count)} style={styles.badge}>
            <Type size="tiny" tone="onAccent" centred>
                {count > 99 ? "99+" : count}
            </Type>
        </View>
    );
}
