import { useWords } from "@/services/preferences";
import { cardSurface, GAP, themed } from "@/theme/theme";
import { talkWords } from "@/words/talk";
import { formatTerms, termsOf, type Message } from "@unlisted/common";
import type { ReactNode } from "react";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Type } from "../Type";

const useStyles = themed(palette => ({
    pill: {
        ...cardSurface(palette),
        position: "absolute",
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 12,
        borderRadius: 99,
    },
    pending: { top: 6, alignSelf: "center", maxWidth: "94%", borderColor: `${palette.turn}80` },
    latest: { bottom: 6, right: GAP, borderColor: palette.outline },
}));

interface Props {
    /** The pending proposal, when it is off screen. */
    pending: Message | null;
    /** Given while the person is reading back. */
    unread: number | undefined;
    onPending: (pending: Message) => unknown;
    onLatest: () => void;
}

export function Shortcuts({ pending, unread, onPending, onLatest }: Props): ReactNode {
    const styles = useStyles();
    const words = useWords(talkWords);
    return (
        <>
            {pending && (
                <Tappable onPress={() => onPending(pending)} style={[styles.pill, styles.pending]}>
                    <Icon name="handshake" tone="turn" size={14} />
                    <Type size="caption" tone="text">{`${words.statuses.pending}: ${formatTerms(termsOf(pending))}`}</Type>
                </Tappable>
            )}
            {unread !== undefined && (
                <Tappable aria-label={words.toLatest} onPress={onLatest} style={[styles.pill, styles.latest]}>
                    <Badge count={unread} />
                    <Icon name="chevron-down" tone="text" />
                </Tappable>
            )}
        </>
    );
}
