import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { isActive, partiesToAct, type Contract } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BackHeading } from "../BackHeading";
import { Band } from "../Band";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Group } from "../Group";
import { Scroll } from "../Scroll";
import { MyReports } from "../Thread/MyReports";
import { ReportDialog } from "../Thread/ReportDialog";
import { Cancellation } from "./Cancellation";
import { ContractChip } from "./ContractChip";
import { DepositRow } from "./DepositRow";
import { NextStep } from "./NextStep";
import { Outcome } from "./Outcome";
import { Progress } from "./Progress";
import { ReceivingAccount } from "./ReceivingAccount";
import { partyOf } from "./stage";
import { TaxEstimate } from "./TaxEstimate";
import { TermsCard } from "./TermsCard";

export function ContractView({ contract }: { contract: Contract }): ReactNode {
    const { id, state, negotiationId, cancelRequestedBy } = contract;
    const general = useWords(generalWords);
    const words = useWords(contractWords);
    const party = partyOf(contract, useMe().id);
    const deposits = useList("GET /contracts/:id/deposits", { id });
    const view = { contract, party };
    return (
        <>
            <BackHeading
                title={words.contract}
                subtitle={`${contract.companyName} · ${contract.shareClass}`}
                after={<ContractChip state={state} isMyTurn={partiesToAct(contract).includes(party)} />}
            />
            <Scroll>
                <TermsCard {...view} />
                {cancelRequestedBy && <Cancellation {...view} />}
                {isActive(state) ? <NextStep {...view} /> : <Outcome {...view} />}
                <Progress contract={contract} />
                <Group title={words.deposits} from={deposits}>
                    {deposit => <DepositRow deposit={deposit} />}
                </Group>
                {party === "buyer" && isActive(state) && <ReceivingAccount contract={contract} />}
                <TaxEstimate contract={contract} />
                <MyReports id={negotiationId} />
                {!cancelRequestedBy && <Cancellation {...view} />}
            </Scroll>
            <Band at="bottom">
                <Buttons>
                    <Button
                        grow
                        label={general.tabs.talk}
                        onPress={() => router.navigate(`/talk/${negotiationId}`, { dangerouslySingular: true })}
                    />
                    <Button grow label={words.agreement} onPress={() => router.navigate(`/contracts/${id}/agreement`)} />
                    <Button grow writes label={words.problem} onPress={() => present(<ReportDialog id={negotiationId} />)} />
                </Buttons>
            </Band>
        </>
    );
}
