import MaterialYou from "react-native-material-you-colors";
import { PALETTES } from "./palettes";

// Thirteen shades of the wallpaper's colour, from white to black.
const shades = MaterialYou.isSupported ? MaterialYou.getMaterialYouPalette().system_accent1 : undefined;

/** Only the accent follows the wallpaper, so the colours that carry meaning keep their contrast. */
export const SYSTEM_PALETTES = shades
    ? { dark: { ...PALETTES.dark, accent: shades[4] }, light: { ...PALETTES.light, accent: shades[8] } }
    : PALETTES;
