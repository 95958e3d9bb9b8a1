import type { Tone } from "@/theme/palettes";
import { usePalette } from "@/theme/theme";
import glyphs from "@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json";
import type { ReactNode } from "react";
import { Text } from "react-native";

export type IconName = keyof typeof glyphs;

export function Icon({ name, size = 16, tone = "muted" }: { name: IconName; size?: number; tone?: Tone }): ReactNode {
    return (
        <Text
            aria-hidden
            selectable={false}
            allowFontScaling={false}
            style={{ fontFamily: "Icons", fontSize: size, color: usePalette()[tone] }}
        >
            {String.fromCodePoint(glyphs[name])}
        </Text>
    );
}
