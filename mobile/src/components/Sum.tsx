import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { formatWon } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Fact } from "./Fact";
import { Type } from "./Type";

const styles = StyleSheet.create({ spoken: { textAlign: "right" } });

/** A sum in digits and, in Korean, as it is said. One that cannot be worked out yet shows a dash. */
export function Sum({ label, won, size = "figure" }: { label: string; won: number; size?: "figure" | "strong" }): ReactNode {
    const words = useWords(generalWords);
    const isKnown = Number.isSafeInteger(won);
    const spoken = isKnown && words.spoken(won);
    return (
        <View>
            <Fact size={size} label={label} value={isKnown ? formatWon(won) : "—"} />
            {spoken && (
                <Type size="caption" style={styles.spoken}>
                    {spoken}
                </Type>
            )}
        </View>
    );
}
