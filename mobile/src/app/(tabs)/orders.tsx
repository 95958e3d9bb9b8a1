import { ContractRow } from "@/components/Contract/ContractRow";
import { Group } from "@/components/Group";
import { ToMarket } from "@/components/Market/ToMarket";
import { OrderRow } from "@/components/Orders/OrderRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { Segments } from "@/components/Segments";
import { TabHeading } from "@/components/TabHeading";
import { Type } from "@/components/Type";
import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import { useState, type ReactNode } from "react";

export default function OrdersScreen(): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(marketWords);
    const [phase, setPhase] = useState<"active" | "ended">("active");
    const orders = useList("GET /orders", { phase });
    const contracts = useList("GET /contracts", { phase: "active", limit: 10 });
    const header = phase === "active" && Boolean(contracts.data?.length) && (
        <>
            <Group title={words.activeContracts} from={contracts}>
                {contract => <ContractRow contract={contract} />}
            </Group>
            <Type size="caption">{general.tabs.orders}</Type>
        </>
    );
    return (
        <Panel>
            <TabHeading icon="list-ul" title={general.tabs.orders}>
                <Segments label={general.show} options={general.phases} value={phase} onChange={setPhase} />
            </TabHeading>
            <PagedList from={orders} header={header} empty={words.noOrdersIn[phase]} emptyAction={<ToMarket />}>
                {order => <OrderRow card order={order} />}
            </PagedList>
        </Panel>
    );
}
