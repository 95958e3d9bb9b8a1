import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import { talkWords } from "@/words/talk";
import { oppositeSide, type BookRow, type Side } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ifVerified } from "../Account/VerificationNotice";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { ProposalSheet } from "../Proposal/ProposalSheet";
import { SideAndTerms } from "../SideAndTerms";

export function BookSide({ companyId, side }: { companyId: string; side: Side }): ReactNode {
    const { tabs } = useWords(generalWords);
    const words = useWords(marketWords);
    const talk = useWords(talkWords);
    const book = useList("GET /companies/:id/book", { id: companyId, side, limit: 10 });
    const propose = (order: BookRow): void =>
        ifVerified(() =>
            present(
                <ProposalSheet to={{ orderId: order.id }} companyId={companyId} order={order} mySide={oppositeSide(side)} />,
            ),
        );
    return (
        <Group title={words.book[side]} from={book} empty={words.emptyBook}>
            {order => (
                <ListRow
                    href={order.isMine ? `/orders/${order.id}` : undefined}
                    title={<SideAndTerms side={side} terms={{ price: order.price, quantity: order.remaining }} />}
                    detail={[
                        order.status === "suspended" && words.statuses.suspended,
                        order.initials,
                        words.lot(order.minLot),
                        order.note,
                    ]
                        .filter(Boolean)
                        .join(" · ")}
                >
                    {order.isMine ? (
                        <Chip label={words.mine} />
                    ) : order.myNegotiationId ? (
                        <Button label={tabs.talk} onPress={() => router.navigate(`/talk/${order.myNegotiationId}`)} />
                    ) : (
                        <Button
                            writes
                            label={talk.propose}
                            disabled={order.status === "suspended"}
                            onPress={() => propose(order)}
                        />
                    )}
                </ListRow>
            )}
        </Group>
    );
}
