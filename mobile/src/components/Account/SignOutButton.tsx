import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { signOut } from "@/services/sign-in";
import { accountWords } from "@/words/account";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { Type } from "../Type";

export function SignOutButton(): ReactNode {
    const words = useWords(accountWords);
    const asking = (
        <Dialog title={words.signOut}>
            <Type tone="muted">{words.signOutExplanation}</Type>
            <Button primary label={words.signOut} onPress={signOut} />
        </Dialog>
    );
    return <Button icon="right-from-bracket" label={words.signOut} onPress={() => present(asking)} />;
}
