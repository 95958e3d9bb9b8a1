import type { Bilingual, Language } from "@unlisted/common";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { deviceShelf } from "./storage";

interface Preferences {
    theme: "dark" | "light" | "black" | "system";
    language: Language;
}

export const usePreferences = create<Preferences>(() => ({
    theme: "dark",
    language: getLocales()[0].languageCode === "ko" ? "ko" : "en",
    ...(JSON.parse(deviceShelf.getString("preferences") ?? "{}") as Partial<Preferences>),
}));
usePreferences.subscribe(preferences => deviceShelf.set("preferences", JSON.stringify(preferences)));

export function useLanguage(): Language {
    return usePreferences(preferences => preferences.language);
}

export function useWords<Words>(dictionary: Bilingual<Words>): Words {
    return dictionary[useLanguage()];
}

/** For code outside components. */
export function wordsOf<Words>(dictionary: Bilingual<Words>): Words {
    return dictionary[usePreferences.getState().language];
}
