import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { formatPrice, type Home } from "@unlisted/common";
import type { ReactNode } from "react";
import { Change } from "../Change";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { ToMarket } from "../Market/ToMarket";
import { OrderRow } from "../Orders/OrderRow";
import { ThreadRow } from "../Talk/ThreadRow";
import { Type } from "../Type";
import { WaitingRow } from "./WaitingRow";

export function HomeSections({ home }: { home: Home }): ReactNode {
    const words = useWords(marketWords);
    return (
        <>
            {home.waiting.map(contract => (
                <WaitingRow key={contract.id} contract={contract} />
            ))}
            <Group title={words.recentOrders} from={home.orders} empty={words.noOrders} emptyAction={<ToMarket />}>
                {order => <OrderRow order={order} />}
            </Group>
            <Group title={words.recentThreads} from={home.negotiations} empty={words.noThreads}>
                {thread => <ThreadRow thread={thread} />}
            </Group>
            <Group title={words.watchlist} from={home.watches} empty={words.noWatches}>
                {({ id, name, lastPrice, prevClose }) => (
                    <ListRow href={`/companies/${id}`} title={name}>
                        <Type>{formatPrice(lastPrice)}</Type>
                        <Change price={lastPrice} from={prevClose} />
                    </ListRow>
                )}
            </Group>
        </>
    );
}
