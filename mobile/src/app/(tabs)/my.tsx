import { HoldingRow } from "@/components/Account/HoldingRow";
import { IdentityCard } from "@/components/Account/IdentityCard";
import { PushHint } from "@/components/Account/PushHint";
import { SignOutButton } from "@/components/Account/SignOutButton";
import { VerificationNotice } from "@/components/Account/VerificationNotice";
import { Buttons } from "@/components/Buttons";
import { Chip } from "@/components/Chip";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { TabHeading } from "@/components/TabHeading";
import { Type } from "@/components/Type";
import { useList, useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { accountWords } from "@/words/account";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import { formatCount } from "@unlisted/common";
import type { ReactNode } from "react";

export default function MyScreen(): ReactNode {
    const { tabs } = useWords(generalWords);
    const { statuses } = useWords(marketWords);
    const words = useWords(accountWords);
    const summary = useRead("GET /me/summary", {}).data;
    const holdings = useList("GET /me/holdings", {});
    const trades = summary && words.trades(summary.months.reduce((sum, month) => sum + month.trades, 0));
    return (
        <Panel>
            <TabHeading icon="user" title={tabs.my} />
            <Scroll underTabs>
                <IdentityCard user={useMe()} />
                <VerificationNotice />
                <ListRow
                    card
                    href="/history"
                    before={<Icon name="clock-rotate-left" />}
                    title={words.history}
                    detail={trades}
                />
                <ListRow
                    card
                    href="/settings"
                    before={<Icon name="gear" />}
                    title={words.settings}
                    detail={words.settingsDetail}
                />
                <PushHint />
                <Type size="caption">{tabs.orders}</Type>
                <Buttons>
                    {summary?.orders.map(({ status, count }) => (
                        <Chip key={status} label={`${statuses[status]} ${formatCount(count)}`} />
                    ))}
                </Buttons>
                <Group title={words.holdings} from={holdings} empty={words.noHoldings}>
                    {holding => <HoldingRow holding={holding} href={`/companies/${holding.companyId}`} />}
                </Group>
                <SignOutButton />
            </Scroll>
        </Panel>
    );
}
