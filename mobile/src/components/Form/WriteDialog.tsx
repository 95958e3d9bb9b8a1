import { dismiss, useOverlay } from "@/services/overlay";
import type { RouteAnswer, WriteRoute } from "@unlisted/common";
import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "../Card";
import { Dialog } from "../Dialog";
import { Fact } from "../Fact";
import { Type } from "../Type";
import type { Specs } from "./use-typed-form";
import { WriteForm, type WriteFormProps } from "./WriteForm";

interface Props<Name extends WriteRoute, Fields extends Specs> extends WriteFormProps<Name, Fields> {
    title: string;
    /** What the step concerns, restated before it is taken. */
    facts?: Record<string, string>;
    explanation?: string;
}

export function WriteDialog<Name extends WriteRoute, Fields extends Specs>({
    title,
    facts,
    explanation,
    children,
    onDone,
    ...form
}: PropsWithChildren<Props<Name, Fields>>): ReactNode {
    const finish = (answer: RouteAnswer<Name>): void => {
        dismiss();
        onDone?.(answer);
    };
    return (
        <Dialog title={title}>
            {facts && (
                <Card>
                    {Object.entries(facts).map(([label, value]) => (
                        <Fact key={label} size="strong" label={label} value={value} />
                    ))}
                </Card>
            )}
            {children}
            {explanation !== undefined && <Type tone="muted">{explanation}</Type>}
            <WriteForm {...form} onType={() => useOverlay.setState({ hasTyping: true, isAsking: false })} onDone={finish} />
        </Dialog>
    );
}
