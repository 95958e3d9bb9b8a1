import { headFor } from "@/services/destination";
import { useWords } from "@/services/preferences";
import { beginSession } from "@/services/sign-in";
import { accountWords } from "@/words/account";
import { generalWords } from "@/words/general";
import { fields, type Tokens } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import type { FieldSpec } from "../Form/use-typed-form";
import { WriteForm } from "../Form/WriteForm";
import { Segments } from "../Segments";
import { Type } from "../Type";

const styles = StyleSheet.create({ card: { width: "100%", maxWidth: 400, alignSelf: "center", padding: 16, gap: 12 } });

export function SignInCard(): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(accountWords);
    const [door, setDoor] = useState<"sign-in" | "sign-up">("sign-in");
    const password: FieldSpec<string> =
        door === "sign-in"
            ? { label: words.password, read: fields.password, kind: "password" }
            : { label: words.password, hint: words.passwordHint, read: fields.newPassword, kind: "newPassword" };
    const enter = (tokens: Tokens): Promise<void> => {
        if (door === "sign-up") headFor("/verify");
        return beginSession(tokens);
    };
    return (
        <Card style={styles.card}>
            <Type size="title" role="heading" centred>
                {general.appName}
            </Type>
            <Type size="caption" centred>
                {words.tagline}
            </Type>
            <Segments label={general.show} options={words.doors} value={door} onChange={setDoor} />
            <WriteForm
                route={`POST /auth/${door}`}
                fields={{ email: { label: words.email, read: fields.email, kind: "email" }, password }}
                input={values => values}
                action={words.doors[door]}
                onDone={enter}
            />
        </Card>
    );
}
