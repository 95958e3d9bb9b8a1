import { usePreferences } from "@/services/preferences";
import { StyleSheet, useColorScheme, type ViewStyle } from "react-native";
import { PALETTES, type Palette } from "./palettes";
import { SYSTEM_PALETTES } from "./system-palettes";

export const GAP = 10;
export const TOUCH = 44;
export const TAB_BAR_HEIGHT = 60;

export function usePalette(): Palette {
    const chosen = usePreferences(preferences => preferences.theme);
    const system = useColorScheme() === "light" ? "light" : "dark";
    return chosen === "system" ? SYSTEM_PALETTES[system] : PALETTES[chosen];
}

/** Turns styles written as a function of the palette into a hook. Each palette's sheet is made once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(write: (palette: Palette) => Styles): () => Styles {
    "use no memo";
    const sheets = new Map<Palette, Styles>();
    const sheetFor = (palette: Palette): Styles =>
        sheets.get(palette) ?? sheets.set(palette, StyleSheet.create(write(palette))).get(palette)!;
    return function useStyles() {
        "use no memo";
        return sheetFor(usePalette());
    };
}

export function cardSurface(palette: Palette): ViewStyle {
    return {
        backgroundColor: palette.card,
        borderColor: palette.border,
        borderWidth: 2,
        borderRadius: 16,
        boxShadow: palette.shadow,
    };
}
