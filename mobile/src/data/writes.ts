import { call, type CallFailed } from "@/services/api";
import { wordsOf } from "@/services/preferences";
import { useSession } from "@/services/session";
import { toast } from "@/services/toasts";
import { generalWords } from "@/words/general";
import type { Problem, RouteAnswer, RouteInput, WriteRoute } from "@unlisted/common";
import { useState } from "react";
import Toast from "react-native-toast-message";
import { v4 as newKey } from "uuid";
import { refresh } from "./cache";

export interface Outcomes<Name extends WriteRoute> {
    onDone?: (answer: RouteAnswer<Name>) => unknown;
    /** By default the server's reason is shown as a toast. */
    onRefused?: (problem: Problem) => void;
}

type Write = <Name extends WriteRoute>(name: Name, input: RouteInput<Name>, outcomes?: Outcomes<Name>) => void;

/** The last write whose fate is unknown. Sending the same again, by Retry or by its own button, reuses its key. */
let inDoubt: { request: string; key: string } | undefined;

function keyFor(request: string): string {
    if (inDoubt?.request !== request) inDoubt = { request, key: newKey() };
    return inDoubt.key;
}

function createWriter(setBusy: (isBusy: boolean) => void): Write {
    let isSending = false;
    return (name, input, { onDone, onRefused = (problem: Problem) => toast(problem.detail) } = {}) => {
        if (isSending) return;
        const headers = { "Idempotency-Key": keyFor(JSON.stringify([name, input])) };
        const author = useSession.getState().user?.id;

        async function attempt(): Promise<void> {
            if (isSending || author !== useSession.getState().user?.id) return;
            setBusy((isSending = true));
            Toast.hide();
            try {
                const answer = await call(name, input, { headers });
                inDoubt = undefined;
                await onDone?.(answer);
            } catch (error) {
                const { isRefusal, problem, message } = error as CallFailed;
                if (isRefusal) onRefused(problem!);
                else toast(message, { label: wordsOf(generalWords).retry, run: () => void attempt() });
            }
            setBusy((isSending = false));
            refresh();
        }
        void attempt();
    };
}

export function useWrite(): { write: Write; isBusy: boolean } {
    const [isBusy, setBusy] = useState(false);
    const [write] = useState(() => createWriter(setBusy));
    return { write, isBusy };
}
