import { useWords } from "@/services/preferences";
import { themed } from "@/theme/theme";
import { generalWords } from "@/words/general";
import { operatorWords } from "@/words/operator";
import { awaitsOperator, outstanding, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../Card";
import { Type } from "../Type";
import { QueueLink } from "./QueueLink";
import { nextSteps, StepButtons } from "./StepButtons";
import { UrgencyChip } from "./UrgencyChip";

const useStyles = themed(palette => ({
    track: { borderRadius: 3, backgroundColor: palette.raised },
    bar: { height: 6, borderRadius: 3, backgroundColor: palette.done },
}));

export function QueueCard({ contract }: { contract: Contract }): ReactNode {
    const { id, paymentRef, amount, held } = contract;
    const styles = useStyles();
    const { shares, parties } = useWords(generalWords);
    const words = useWords(operatorWords);
    return (
        <Card testID={paymentRef} urgent={awaitsOperator(contract)}>
            <QueueLink
                contractId={id}
                paymentRef={paymentRef}
                amount={amount}
                chip={<UrgencyChip contract={contract} />}
                about={`${contract.companyName} · ${shares(contract.quantity)}`}
            />
            <Type size="caption">{`${parties.buyer} ${contract.buyerName} · ${parties.seller} ${contract.sellerName}`}</Type>
            {held > 0 && held < amount && (
                <>
                    <View style={styles.track}>
                        <View style={[styles.bar, { width: `${(100 * held) / amount}%` }]} />
                    </View>
                    <Type size="caption">{words.partPaid(held, outstanding(contract))}</Type>
                </>
            )}
            <StepButtons contract={contract} steps={nextSteps(contract)} />
        </Card>
    );
}
