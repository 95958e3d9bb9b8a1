import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { User } from "@unlisted/common";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { PersonRow } from "./PersonRow";

export function IdentityCard({ user }: { user: User }): ReactNode {
    const words = useWords(accountWords);
    return (
        <Card>
            <PersonRow user={user} />
            {user.birthDate && <Fact label={words.birthDate} value={user.birthDate} />}
            {user.bankName && <Fact label={user.bankName} value={user.bankAccountMasked} />}
        </Card>
    );
}
