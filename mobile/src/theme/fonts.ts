import type { Language } from "@unlisted/common";
import { Platform } from "react-native";
import { HANGUL_FONTS } from "./hangul-fonts";

export const FONTS: Record<string, number> = {
    "Rubik-regular": require("@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf"),
    "Rubik-medium": require("@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf"),
    Icons: require("@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf"),
    OutlineIcons: require("@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Regular.ttf"),
    ...HANGUL_FONTS,
};

/** Rubik has no Hangul and no ₩. The web takes a list of families; a phone takes one. */
export function fontFamily(weight: "regular" | "medium", language: Language): string {
    if (Platform.OS === "web") return `Rubik-${weight}, Pretendard-${weight}, sans-serif`;
    return `${language === "ko" ? "Pretendard" : "Rubik"}-${weight}`;
}
