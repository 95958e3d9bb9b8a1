import type { Tone } from "@/theme/palettes";
import { usePalette } from "@/theme/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Type } from "./Type";

const styles = StyleSheet.create({ chip: { borderRadius: 99, paddingHorizontal: 9, paddingVertical: 2, flexShrink: 1 } });

export function Chip({ label, tone }: { label: string; tone?: Tone }): ReactNode {
    const palette = usePalette();
    return (
        <View style={[styles.chip, { backgroundColor: tone ? `${palette[tone]}1f` : palette.raised }]}>
            <Type size="caption" tone={tone ?? "text"} centred>
                {label}
            </Type>
        </View>
    );
}
