import { formatWon } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../Row";
import { Tappable } from "../Tappable";
import { Type } from "../Type";

const styles = StyleSheet.create({ link: { gap: 4 }, reference: { letterSpacing: 1 } });

interface Props {
    contractId: string;
    paymentRef: string;
    chip: ReactNode;
    about: string;
    amount: number;
}

/** The head of a card in the queue, which opens its contract. */
export function QueueLink({ contractId, paymentRef, chip, about, amount }: Props): ReactNode {
    return (
        <Tappable style={styles.link} onPress={() => router.navigate(`/operator/contracts/${contractId}`)}>
            <Row spread>
                <Type size="strong" style={styles.reference}>
                    {paymentRef}
                </Type>
                {chip}
            </Row>
            <Row>
                <Type size="caption" fill>
                    {about}
                </Type>
                <Type size="figure">{formatWon(amount)}</Type>
            </Row>
        </Tappable>
    );
}
