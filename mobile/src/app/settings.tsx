import { Preferences } from "@/components/Account/Preferences";
import { PushHint } from "@/components/Account/PushHint";
import { PushTopics } from "@/components/Account/PushTopics";
import { BackHeading } from "@/components/BackHeading";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { ReactNode } from "react";

export default function SettingsScreen(): ReactNode {
    return (
        <Panel>
            <BackHeading title={useWords(accountWords).settings} />
            <Scroll>
                <PushTopics />
                <PushHint />
                <Preferences />
            </Scroll>
        </Panel>
    );
}
