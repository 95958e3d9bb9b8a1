import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { WriteDialog } from "../Form/WriteDialog";

export function SuspendButton({
    of,
    id,
    name,
    isSuspended,
}: {
    of: "companies" | "orders";
    id: string;
    name: string;
    isSuspended: boolean;
}): ReactNode {
    const words = useWords(operatorWords);
    const step = isSuspended ? "resume" : "suspend";
    const asking = (
        <WriteDialog
            route={`POST /admin/${of}/:id/${step}`}
            input={() => ({ id })}
            title={name}
            explanation={words.toggleExplanations[step]}
            action={words.toggles[step]}
        />
    );
    return <Button writes danger={!isSuspended} label={words.toggles[step]} onPress={() => present(asking)} />;
}
