export const LANGUAGES = ["en", "ko"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual<T = string> = Record<Language, T>;

/** Declares a dictionary whose Korean half must have exactly the shape of its English half. */
export function bilingual<T>(en: T, ko: NoInfer<T>): Bilingual<T> {
    return { en, ko };
}
