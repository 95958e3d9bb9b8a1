import type { Tone } from "@/theme/palettes";
import { usePalette } from "@/theme/theme";
import glyphs from "@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json";
import type { ReactNode } from "react";
import { Text } from "react-native";

export type IconName = keyof typeof glyphs;

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
    /** Only a few icons have this form. */
    outline?: boolean;
}

export function Icon({ name, size = 16, tone = "muted", outline }: Props): ReactNode {
    return (
        <Text
            aria-hidden
            selectable={false}
            allowFontScaling={false}
            style={{ fontFamily: outline ? "OutlineIcons" : "Icons", fontSize: size, color: usePalette()[tone] }}
        >
            {String.fromCodePoint(glyphs[name])}
        </Text>
    );
}
