import { useWrite, type Outcomes } from "@/data/writes";
import { useIsOffline } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { RouteInput, WriteRoute } from "@unlisted/common";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../Button";
import { Note } from "../Note";
import { Field } from "./Field";
import { useTypedForm, type Specs, type ValuesOf } from "./use-typed-form";

export interface WriteFormProps<Name extends WriteRoute, Fields extends Specs> extends Pick<Outcomes<Name>, "onDone"> {
    route: Name;
    fields?: Fields;
    input: (values: ValuesOf<Fields>) => RouteInput<NoInfer<Name>>;
    action: string;
    /** A caution about what has been typed so far. */
    warn?: (typed: Record<keyof Fields, string>) => string | undefined;
    /** Why the form cannot be sent. */
    blocked?: string;
    onType?: () => void;
}

/** Fields declared as data, and the button that sends them to a route. */
export function WriteForm<Name extends WriteRoute, Fields extends Specs>({
    route,
    fields,
    input,
    action,
    warn,
    blocked,
    onType,
    onDone,
}: WriteFormProps<Name, Fields>): ReactNode {
    const words = useWords(generalWords);
    const form = useTypedForm(fields ?? ({} as Fields));
    const typed = useWatch({ control: form.control });
    const { write, isBusy } = useWrite();
    const obstacle = useIsOffline() && !route.includes("/auth/") ? words.needsConnection : blocked;
    const warning = warn?.(typed as Record<keyof Fields, string>);
    const send = (): void =>
        form.submit(values => obstacle ?? write(route, input(values), { onDone, onRefused: form.showRefusal }));
    return (
        <>
            {Object.keys(fields ?? {}).map(name => (
                <Field key={name} {...form.field(name)} onChange={onType} onSubmitEditing={send} />
            ))}
            {[warning, obstacle].map(text => text !== undefined && <Note key={text} tone="turn" text={text} />)}
            {form.refusal && <Note tone="danger" text={form.refusal.detail} />}
            <Button primary label={action} disabled={isBusy || obstacle !== undefined} onPress={send} />
        </>
    );
}
