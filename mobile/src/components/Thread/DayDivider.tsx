import { useServerNow } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { timeWords } from "@/words/time";
import { seoulDay, type Day } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Type } from "../Type";

const styles = StyleSheet.create({ divider: { paddingTop: 14 } });

export function DayDivider({ day }: { day: Day }): ReactNode {
    const time = useWords(timeWords);
    const today = seoulDay(useServerNow());
    return (
        <Type size="caption" tone="text" centred style={styles.divider}>
            {day === today ? time.today : time.date(day)}
        </Type>
    );
}
