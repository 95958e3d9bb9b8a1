import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { timeWords } from "@/words/time";
import type { Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Type } from "../Type";

const MARKS = {
    done: { name: "circle-check", tone: "done" },
    now: { name: "circle-dot", tone: "turn" },
    later: { name: "circle", tone: "muted", outline: true },
} as const;

export function Progress({ contract }: { contract: Contract }): ReactNode {
    const { state, sharesReport, settledAt } = contract;
    const words = useWords(contractWords);
    const time = useWords(timeWords);
    const deliveredAt = sharesReport?.rejection === null && state !== "failed" ? sharesReport.at : settledAt;
    const steps = [
        { label: words.steps.buyer, at: contract.buyerConfirmedAt, isDue: state === "awaiting_confirmation" },
        { label: words.steps.seller, at: contract.sellerConfirmedAt, isDue: state === "awaiting_confirmation" },
        { label: words.steps.payment, at: contract.paidAt, isDue: state === "awaiting_settlement" },
        { label: words.steps.delivery, at: deliveredAt, isDue: state === "paid" },
        { label: words.steps.operator, at: settledAt, isDue: deliveredAt !== null },
    ];
    return (
        <Card>
            {steps.map(({ label, at, isDue }) => {
                const mark = at ? "done" : isDue ? "now" : "later";
                return (
                    <Row key={label}>
                        <View role="img" aria-label={`${label}: ${words.stepStates[mark]}`}>
                            <Icon {...MARKS[mark]} size={14} />
                        </View>
                        <Type fill size={mark === "now" ? "strong" : "body"} tone={mark === "later" ? "muted" : "text"}>
                            {label}
                        </Type>
                        {at && <Type size="caption">{time.moment(at)}</Type>}
                    </Row>
                );
            })}
        </Card>
    );
}
