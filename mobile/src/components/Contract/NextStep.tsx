import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { timeWords } from "@/words/time";
import { awaitsOperator, partiesToAct, reportableStep } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Row";
import { Type } from "../Type";
import { Countdown } from "./Countdown";
import { MoneyOut } from "./MoneyOut";
import { stageOf, type PartyView } from "./stage";
import { TransferInstruction } from "./TransferInstruction";

export function NextStep({ contract, party }: PartyView): ReactNode {
    const words = useWords(contractWords);
    const time = useWords(timeWords);
    const stage = stageOf({ contract, party });
    const [title, explanation] = words.stages[stage];
    const isMyTurn = partiesToAct(contract).includes(party);
    const isTimed = !awaitsOperator(contract);
    return (
        <Card urgent={isMyTurn}>
            <Row spread>
                <Type size="strong" role="heading" aria-level={2}>
                    {title}
                </Type>
                {isTimed && <Countdown deadline={contract.deadline} urgent={isMyTurn} />}
            </Row>
            <Type size="caption">
                {isTimed ? `${explanation}\n${words.by(time.deadline(contract.deadline))}` : explanation}
            </Type>
            {stage === "confirm" && (
                <Button
                    primary
                    writes
                    label={words.confirm}
                    onPress={() => router.navigate(`/contracts/${contract.id}/agreement`)}
                />
            )}
            {reportableStep(contract.state)?.party === party && <TransferInstruction contract={contract} party={party} />}
            <MoneyOut contract={contract} party={party} />
        </Card>
    );
}
