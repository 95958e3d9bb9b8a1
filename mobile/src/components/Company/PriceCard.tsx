import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { usePalette } from "@/theme/theme";
import { marketWords } from "@/words/market";
import { timeWords } from "@/words/time";
import { formatWon, seoulDay, type Company } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../Card";
import { Change } from "../Change";
import { Empty } from "../Empty";
import { Row } from "../Row";
import { Type } from "../Type";
import { Chart } from "./Chart";
import { CHART_HEIGHT, plot } from "./plot";

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });

export function PriceCard({ company: { id, lastPrice, prevClose } }: { company: Company }): ReactNode {
    const words = useWords(marketWords);
    const time = useWords(timeWords);
    const { accent } = usePalette();
    const points = useRead("GET /companies/:id/chart", { id }).data?.items ?? [];
    const [width, setWidth] = useState(0);
    if (lastPrice === null)
        return (
            <Card>
                <Empty text={words.noPrices} />
            </Card>
        );
    const prices = [lastPrice, ...points.map(point => point.price)];
    const [low, high] = [Math.min(...prices), Math.max(...prices)];
    return (
        <Card>
            <Row wrap>
                <Type size="title">{formatWon(lastPrice)}</Type>
                <Change price={lastPrice} from={prevClose} />
            </Row>
            <Type size="caption">{words.range(low, high)}</Type>
            <View
                role="img"
                aria-label={words.chart(low, high)}
                style={styles.chart}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                {width > 0 && points.length > 0 && <Chart spots={plot(points, width)} width={width} color={accent} />}
            </View>
            <Row spread>
                {[points[0], points.at(-1)].map((point, end) => (
                    <Type key={end} size="tiny">
                        {point ? time.date(seoulDay(point.at)) : " "}
                    </Type>
                ))}
            </Row>
        </Card>
    );
}
