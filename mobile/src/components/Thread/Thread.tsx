import { useMessages } from "@/data/messages";
import type { Negotiation } from "@unlisted/common";
import type { ReactNode } from "react";
import { Fill } from "../Fill";
import { Loaded } from "../Loaded";
import { ThreadContext } from "./thread-context";
import { ThreadFooter } from "./ThreadFooter";
import { ThreadHeading } from "./ThreadHeading";
import { Timeline } from "./Timeline";

export function Thread({ thread }: { thread: Negotiation }): ReactNode {
    const messages = useMessages(thread.id);
    return (
        <ThreadContext value={thread}>
            <ThreadHeading thread={thread} />
            <Fill>
                <Loaded from={messages}>{loaded => <Timeline thread={thread} messages={loaded} />}</Loaded>
            </Fill>
            <ThreadFooter thread={thread} />
        </ThreadContext>
    );
}
