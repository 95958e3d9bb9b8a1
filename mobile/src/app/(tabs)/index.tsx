import { VerificationNotice } from "@/components/Account/VerificationNotice";
import { HomeSections } from "@/components/Home/HomeSections";
import { Loaded } from "@/components/Loaded";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { TabHeading } from "@/components/TabHeading";
import { useLiveCompanies } from "@/data/live-companies";
import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function HomeScreen(): ReactNode {
    const home = useRead("GET /me/home", {});
    useLiveCompanies(home.data?.watches);
    return (
        <Panel>
            <TabHeading icon="house" title={useWords(generalWords).tabs.home} />
            <Scroll underTabs>
                <VerificationNotice />
                <Loaded from={home}>{loaded => <HomeSections home={loaded} />}</Loaded>
            </Scroll>
        </Panel>
    );
}
