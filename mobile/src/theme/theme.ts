import { usePreferences } from "@/services/preferences";
import { Appearance, StyleSheet, type ViewStyle } from "react-native";
import { create } from "zustand";
import { PALETTES, type Palette } from "./palettes";
import { SYSTEM_PALETTES } from "./system-palettes";

export const GAP = 10;
export const TOUCH = 44;
export const TAB_BAR_HEIGHT = 60;

function currentPalette(): Palette {
    const chosen = usePreferences.getState().theme;
    return chosen === "system" ? SYSTEM_PALETTES[Appearance.getColorScheme() === "light" ? "light" : "dark"] : PALETTES[chosen];
}

// Nearly every component asks, so the answer is worked out once for all of them.
export const usePalette = create<Palette>(currentPalette);
const repaint = (): void => usePalette.setState(currentPalette(), true);
usePreferences.subscribe(repaint);
Appearance.addChangeListener(repaint);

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
