import { present } from "@/services/overlay";
import { useWords, wordsOf } from "@/services/preferences";
import { useMe, useSession } from "@/services/session";
import { accountWords } from "@/words/account";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Dialog } from "../Dialog";
import { ListRow } from "../ListRow";

export function VerificationNotice(): ReactNode {
    const words = useWords(accountWords);
    const { verification, legalName, rejectionReason } = useMe();
    if (verification === "verified") return null;
    const isMyTurn = verification === "rejected" || !legalName;
    return (
        <Card urgent={isMyTurn}>
            <ListRow
                title={words.verification[verification]}
                detail={rejectionReason ?? (legalName ? words.beingChecked : words.needsDetails)}
            />
            <Button
                primary={isMyTurn}
                label={isMyTurn ? words.enterDetails : words.correctDetails}
                onPress={() => router.navigate("/verify")}
            />
        </Card>
    );
}

/** Takes a trading step, or says why an unverified investor cannot. */
export function ifVerified(step: () => void): void {
    if (useSession.getState().user?.verification === "verified") step();
    else
        present(
            <Dialog title={wordsOf(accountWords).verify}>
                <VerificationNotice />
            </Dialog>,
        );
}
