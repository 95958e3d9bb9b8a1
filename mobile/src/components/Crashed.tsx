import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { Card } from "./Card";
import { Empty } from "./Empty";
import { Scroll } from "./Scroll";

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
    const words = useWords(generalWords);
    return (
        <Scroll centred>
            <Card>
                <Empty text={words.crashed}>
                    <Button label={words.tryAgain} onPress={retry} />
                </Empty>
            </Card>
        </Scroll>
    );
}
