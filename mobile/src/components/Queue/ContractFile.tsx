import { useList } from "@/data/reads";
import { useLanguage, useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { operatorWords } from "@/words/operator";
import { wordStep } from "@/words/steps";
import { timeWords } from "@/words/time";
import { awaitsOperator, formatWon, isActive, outstanding, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { BackHeading } from "../BackHeading";
import { Card } from "../Card";
import { MoneyOut } from "../Contract/MoneyOut";
import { Outcome } from "../Contract/Outcome";
import { Progress } from "../Contract/Progress";
import { TermsCard } from "../Contract/TermsCard";
import { Fact } from "../Fact";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { Scroll } from "../Scroll";
import { DepositLedger } from "./DepositLedger";
import { nextSteps, StepButtons } from "./StepButtons";
import { UrgencyChip } from "./UrgencyChip";

export function ContractFile({ contract }: { contract: Contract }): ReactNode {
    const language = useLanguage();
    const words = useWords(operatorWords);
    const time = useWords(timeWords);
    const trail = useList("GET /admin/contracts/:id/trail", { id: contract.id });
    const account = contract.securitiesAccount;
    const isRunning = isActive(contract.state);
    return (
        <>
            <BackHeading
                title={contract.paymentRef}
                subtitle={`${contract.companyName} · ${contract.shareClass}`}
                after={<UrgencyChip contract={contract} />}
            />
            <Scroll>
                <TermsCard contract={contract} />
                {isRunning ? (
                    <Card urgent={awaitsOperator(contract)}>
                        <Fact label={words.deadline} value={time.deadline(contract.deadline)} />
                        <Fact label={words.totals.held} value={formatWon(contract.held)} />
                        {outstanding(contract) > 0 && (
                            <Fact label={words.outstanding} value={formatWon(outstanding(contract))} />
                        )}
                        {account && (
                            <Fact
                                label={contractWords[language].securitiesAccount}
                                value={`${account.broker} ${account.number}`}
                            />
                        )}
                        <MoneyOut contract={contract} />
                        <StepButtons contract={contract} steps={nextSteps(contract)} />
                    </Card>
                ) : (
                    <Outcome contract={contract} />
                )}
                <StepButtons contract={contract} steps={isRunning ? ["deposits", "extend", "fail"] : ["deposits"]} />
                <Progress contract={contract} />
                <DepositLedger contract={contract} />
                <Group title={words.trail} from={trail}>
                    {event => (
                        <ListRow
                            title={wordStep(event.code, event.details, language)}
                            detail={`${event.actor ?? words.byDeadline} · ${time.moment(event.at)}`}
                        />
                    )}
                </Group>
            </Scroll>
        </>
    );
}
