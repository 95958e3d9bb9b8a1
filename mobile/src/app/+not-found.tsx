import { Button } from "@/components/Button";
import { Empty } from "@/components/Empty";
import { Panel } from "@/components/Panel";
import { goHome } from "@/services/navigation";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function NotFoundScreen(): ReactNode {
    const words = useWords(generalWords);
    return (
        <Panel>
            <Empty text={words.noSuchPage}>
                <Button label={words.tabs.home} onPress={goHome} />
            </Empty>
        </Panel>
    );
}
