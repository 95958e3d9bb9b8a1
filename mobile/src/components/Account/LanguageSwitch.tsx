import { useLanguage, usePreferences, useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { ReactNode } from "react";
import { Segments } from "../Segments";

export function LanguageSwitch(): ReactNode {
    return (
        <Segments
            label={useWords(accountWords).language}
            options={{ en: "English", ko: "한국어" }}
            value={useLanguage()}
            onChange={language => usePreferences.setState({ language })}
        />
    );
}
