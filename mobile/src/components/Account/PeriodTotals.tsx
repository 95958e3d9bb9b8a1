import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import { timeWords } from "@/words/time";
import { formatWon, type TradingSummary } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { Fact } from "../Fact";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { Segments } from "../Segments";
import { Type } from "../Type";

type Totals = Record<"trades" | "bought" | "sold", number> & { id: string };

function addUp(months: TradingSummary["months"], periodOf: (month: string) => string): Totals[] {
    const periods = new Map<string, Totals>();
    for (const { month, trades, bought, sold } of months) {
        const id = periodOf(month);
        const sum = periods.get(id) ?? { trades: 0, bought: 0, sold: 0 };
        periods.set(id, { id, trades: sum.trades + trades, bought: sum.bought + bought, sold: sum.sold + sold });
    }
    return [...periods.values()];
}

export function PeriodTotals(): ReactNode {
    const words = useWords(accountWords);
    const time = useWords(timeWords);
    const [period, setPeriod] = useState<keyof typeof words.periods>("month");
    const summary = useRead("GET /me/summary", {});
    const year = (month: string): string => month.slice(0, 4);
    const half = (month: string): string => words.half(year(month), Math.ceil(Number(month.slice(5)) / 6));
    return (
        <>
            <Segments label={words.totals} options={words.periods} value={period} onChange={setPeriod} />
            <Group
                title={words.totals}
                from={{
                    ...summary,
                    data: summary.data && addUp(summary.data.months, { month: time.month, half, year }[period]),
                }}
                empty={words.noTrades}
            >
                {({ id, trades, bought, sold }) => (
                    <>
                        <ListRow title={id}>
                            <Type size="caption">{words.trades(trades)}</Type>
                        </ListRow>
                        <Fact label={words.bought} value={formatWon(bought)} />
                        <Fact label={words.sold} value={formatWon(sold)} />
                    </>
                )}
            </Group>
        </>
    );
}
