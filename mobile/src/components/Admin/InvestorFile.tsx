import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import { generalWords } from "@/words/general";
import { operatorWords } from "@/words/operator";
import { fields, type User } from "@unlisted/common";
import type { ReactNode } from "react";
import { HoldingRow } from "../Account/HoldingRow";
import { IdentityCard } from "../Account/IdentityCard";
import { BackHeading } from "../BackHeading";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { WriteDialog } from "../Form/WriteDialog";
import { Group } from "../Group";
import { Note } from "../Note";
import { Picker } from "../Picker";
import { Scroll } from "../Scroll";
import { HoldingDialog } from "./HoldingDialog";
import { RevealButton } from "./RevealButton";

export function InvestorFile({ investor }: { investor: User }): ReactNode {
    const { id, verification, legalName, revision: expectedRevision } = investor;
    const general = useWords(generalWords);
    const account = useWords(accountWords);
    const words = useWords(operatorWords);
    const holdings = useList("GET /admin/investors/:id/holdings", { id });
    const identity = <IdentityCard user={investor} />;
    const verifying = (
        <WriteDialog
            route="POST /admin/investors/:id/verify"
            input={() => ({ id, expectedRevision })}
            title={words.verify}
            explanation={words.verifyExplanation}
            action={words.verify}
        >
            {identity}
        </WriteDialog>
    );
    const rejecting = (
        <WriteDialog
            route="POST /admin/investors/:id/reject"
            fields={{ reason: { label: general.reason, read: fields.reason } }}
            input={({ reason }) => ({ id, reason })}
            title={words.reject}
            explanation={words.rejectExplanation}
            action={words.reject}
        >
            {identity}
        </WriteDialog>
    );
    const choosing = (
        <Picker
            route="GET /companies"
            title={words.setHolding}
            searchLabel={general.company}
            labelOf={company => company.name}
            onPick={company => present(<HoldingDialog investor={investor} company={company} />)}
        />
    );
    return (
        <>
            <BackHeading title={legalName ?? investor.email} />
            <Scroll>
                {identity}
                {investor.rejectionReason && <Note text={investor.rejectionReason} />}
                {legalName && <RevealButton id={id} legalName={legalName} />}
                <Buttons>
                    {verification !== "rejected" && (
                        <Button grow writes danger label={words.reject} onPress={() => present(rejecting)} />
                    )}
                    {verification !== "verified" && legalName && (
                        <Button grow writes primary label={words.verify} onPress={() => present(verifying)} />
                    )}
                </Buttons>
                <Group title={account.holdings} from={holdings} empty={words.nothing}>
                    {holding => <HoldingRow holding={holding} />}
                </Group>
                <Button writes icon="pen" label={words.setHolding} onPress={() => present(choosing)} />
            </Scroll>
        </>
    );
}
