import { useLanguage } from "@/services/preferences";
import { fontFamily } from "@/theme/fonts";
import { TONES, type Tone } from "@/theme/palettes";
import { themed } from "@/theme/theme";
import type { Language } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

const sizes = StyleSheet.create({
    title: { fontSize: 26, lineHeight: 32 },
    figure: { fontSize: 21, lineHeight: 27 },
    strong: { fontSize: 15, lineHeight: 20 },
    body: { fontSize: 15, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18 },
    tiny: { fontSize: 11, lineHeight: 15 },
});
const styles = StyleSheet.create({
    base: { fontVariant: ["tabular-nums"], flexShrink: 1 },
    centred: { textAlign: "center" },
    fill: { flex: 1 },
});

const useTones = themed(palette => Object.fromEntries(TONES.map(tone => [tone, { color: palette[tone] }])));
const facesIn = (language: Language): Record<"regular" | "medium", TextStyle> =>
    StyleSheet.create({
        regular: { fontFamily: fontFamily("regular", language) },
        medium: { fontFamily: fontFamily("medium", language) },
    });
const FACES = { en: facesIn("en"), ko: facesIn("ko") };

interface Props extends TextProps {
    size?: keyof typeof sizes;
    tone?: Tone;
    centred?: boolean;
    fill?: boolean;
}

/** All text. The two smallest sizes are muted unless given a tone. */
export function Type({ size = "body", tone, centred, fill, style, ...props }: Props): ReactNode {
    const colour = useTones()[tone ?? (size === "caption" || size === "tiny" ? "muted" : "text")];
    const face = FACES[useLanguage()][size === "title" || size === "figure" || size === "strong" ? "medium" : "regular"];
    return (
        <Text
            {...props}
            style={[styles.base, sizes[size], centred && styles.centred, fill && styles.fill, colour, face, style]}
        />
    );
}
