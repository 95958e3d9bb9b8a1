import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { User } from "@unlisted/common";
import type { ReactNode } from "react";
import { Chip } from "../Chip";
import { ListRow } from "../ListRow";

const TONES = { pending: "turn", verified: "done", rejected: "danger" } as const;

export function PersonRow({ user, href }: { user: User; href?: string }): ReactNode {
    const words = useWords(accountWords);
    return (
        <ListRow card={href !== undefined} href={href} title={user.legalName ?? "—"} detail={user.email}>
            <Chip label={words.verification[user.verification]} tone={TONES[user.verification]} />
        </ListRow>
    );
}
