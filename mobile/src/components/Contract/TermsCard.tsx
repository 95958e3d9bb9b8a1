import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { formatWon, PARTIES, type Contract, type Party } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { Row } from "../Row";
import { Type } from "../Type";

const styles = StyleSheet.create({ card: { gap: 3 } });

/** Without a party, as an operator sees it. */
export function TermsCard({ contract, party }: { contract: Contract; party?: Party }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(contractWords);
    const side = party === "buyer" ? "buy" : "sell";
    return (
        <Card style={styles.card}>
            <Type size="caption">
                {party && <Type size="caption" tone={side}>{`${general.mySide[side]} `}</Type>}
                {words.terms(contract.quantity, contract.price)}
            </Type>
            <Row wrap>
                <Type size="title">{formatWon(contract.amount)}</Type>
                <Type size="caption">{general.spoken(contract.amount)}</Type>
            </Row>
            <Row wrap>
                {PARTIES.map(role => (
                    <Type key={role} size="caption">
                        {general.parties[role]}{" "}
                        <Type size="caption" tone="text">
                            {contract[`${role}Name`]}
                        </Type>
                    </Type>
                ))}
            </Row>
        </Card>
    );
}
