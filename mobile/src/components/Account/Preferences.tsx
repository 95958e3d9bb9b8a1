import { present } from "@/services/overlay";
import { usePreferences, useWords } from "@/services/preferences";
import { toast } from "@/services/toasts";
import { accountWords } from "@/words/account";
import { fields } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { WriteDialog } from "../Form/WriteDialog";
import { Segments } from "../Segments";
import { Type } from "../Type";
import { LanguageSwitch } from "./LanguageSwitch";

/** The settings that investors and operators share. */
export function Preferences(): ReactNode {
    const words = useWords(accountWords);
    const chosen = usePreferences(preferences => preferences.theme);
    const changing = (
        <WriteDialog
            route="POST /me/password"
            title={words.changePassword}
            fields={{
                currentPassword: { label: words.currentPassword, read: fields.password, kind: "password" },
                newPassword: {
                    label: words.newPassword,
                    hint: words.passwordHint,
                    read: fields.newPassword,
                    kind: "newPassword",
                },
            }}
            input={values => values}
            action={words.changePassword}
            onDone={() => toast(words.passwordChanged)}
        />
    );
    return (
        <>
            <Type size="caption">{words.language}</Type>
            <LanguageSwitch />
            <Type size="caption">{words.theme}</Type>
            <Segments
                label={words.theme}
                options={words.themes}
                value={chosen}
                onChange={theme => usePreferences.setState({ theme })}
            />
            <Button writes icon="key" label={words.changePassword} onPress={() => present(changing)} />
        </>
    );
}
