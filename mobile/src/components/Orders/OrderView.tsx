import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { timeWords } from "@/words/time";
import { formatCount, formatWon, isLive, type Order } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BackHeading } from "../BackHeading";
import { Band } from "../Band";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { WriteDialog } from "../Form/WriteDialog";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { Scroll } from "../Scroll";
import { SideAndTerms } from "../SideAndTerms";
import { ThreadRow } from "../Talk/ThreadRow";
import { Type } from "../Type";
import { OrderChip } from "./OrderChip";

export function OrderView({ order }: { order: Order }): ReactNode {
    const { id, status } = order;
    const words = useWords(marketWords);
    const time = useWords(timeWords);
    const threads = useList("GET /negotiations", { orderId: id, limit: 10 });
    const history = useList("GET /orders/:id/history", { id, limit: 10 });
    const cancelling = (
        <WriteDialog
            route="POST /orders/:id/cancel"
            input={() => ({ id })}
            title={words.cancelOrder}
            explanation={words.cancelExplanation}
            action={words.cancelOrder}
        />
    );
    return (
        <>
            <BackHeading title={words.order} subtitle={order.companyName} after={<OrderChip status={status} />} />
            <Scroll>
                <Card>
                    <Type size="figure">
                        <SideAndTerms side={order.side} terms={order} />
                    </Type>
                    <Fact label={words.value} value={formatWon(order.price * order.quantity)} />
                    <Fact label={words.remaining} value={formatCount(order.remaining)} />
                    <Fact label={words.minLot} value={formatCount(order.minLot)} />
                    <Fact label={words.expiry} value={time.date(order.expiresAt)} />
                    {order.note && <Fact label={words.note} value={order.note} />}
                </Card>
                <Group title={words.negotiations} from={threads} empty={words.noThreads}>
                    {thread => <ThreadRow thread={thread} />}
                </Group>
                <Group title={words.timeline} from={history}>
                    {event => (
                        <ListRow
                            title={event.modified ? words.modified : words.statuses[event.status]}
                            detail={words.left(event.remaining, event.price)}
                        >
                            <Type size="caption">{time.moment(event.at)}</Type>
                        </ListRow>
                    )}
                </Group>
            </Scroll>
            {isLive(status) && (
                <Band at="bottom">
                    <Buttons>
                        <Button grow writes danger label={words.cancelOrder} onPress={() => present(cancelling)} />
                        <Button
                            grow
                            writes
                            primary
                            label={words.modify}
                            disabled={status === "suspended"}
                            onPress={() => router.navigate(`/orders/${id}/modify`)}
                        />
                    </Buttons>
                </Band>
            )}
        </>
    );
}
