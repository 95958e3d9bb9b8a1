import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { formatPrice, type Company } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { Change } from "../Change";
import { Chip } from "../Chip";
import { Row } from "../Row";
import { Type } from "../Type";

const styles = StyleSheet.create({ card: { gap: 3 } });

export function CompanyRow({ company, href }: { company: Company; href: string }): ReactNode {
    const words = useWords(marketWords);
    const isSuspended = company.status === "suspended";
    const tone = isSuspended ? "muted" : "text";
    return (
        <Card style={styles.card} onPress={() => router.navigate(href)}>
            <Row>
                <Type fill tone={tone}>
                    {company.name} <Type size="caption">{company.sector}</Type>
                </Type>
                <Type size="strong" tone={tone}>
                    {formatPrice(company.lastPrice)}
                </Type>
            </Row>
            <Row spread>
                {isSuspended ? (
                    <Chip label={words.statuses.suspended} />
                ) : (
                    <Type size="caption">{words.quote(formatPrice(company.bestBid), formatPrice(company.bestAsk))}</Type>
                )}
                {!isSuspended && <Change price={company.lastPrice} from={company.prevClose} />}
            </Row>
        </Card>
    );
}
