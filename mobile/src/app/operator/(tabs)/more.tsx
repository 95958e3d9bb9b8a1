import { Preferences } from "@/components/Account/Preferences";
import { SignOutButton } from "@/components/Account/SignOutButton";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { TabHeading } from "@/components/TabHeading";
import { Type } from "@/components/Type";
import { download } from "@/data/download";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function MoreScreen(): ReactNode {
    const words = useWords(operatorWords);
    return (
        <Panel>
            <TabHeading icon="ellipsis" title={words.tabs.more} />
            <Scroll underTabs>
                <ListRow card href="/operator/holidays" before={<Icon name="calendar" />} title={words.holidays} />
                <ListRow card href="/operator/log" before={<Icon name="clipboard-list" />} title={words.log} />
                <Button
                    writes
                    icon="file-csv"
                    label={words.exportCsv}
                    onPress={() => download("GET /admin/contracts.csv", {}, "contracts.csv")}
                />
                <Preferences />
                <SignOutButton />
                <Type size="caption" centred>
                    {useMe().email}
                </Type>
            </Scroll>
        </Panel>
    );
}
