import { contiguousSeq, loadAround, loadEarlier } from "@/data/messages";
import { useOutbox } from "@/data/outbox";
import { useReadMark } from "@/data/read-mark";
import type { CallFailed } from "@/services/api";
import { useMe } from "@/services/session";
import { toast } from "@/services/toasts";
import { GAP } from "@/theme/theme";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { Message, Negotiation } from "@unlisted/common";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollViewProps } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Shortcuts } from "./Shortcuts";
import { toTimelineRows, type TimelineRow } from "./timeline-rows";
import { TimelineItem } from "./TimelineItem";
import { useUnreadAtOpening } from "./use-unread-at-opening";

/** As a share of the list's height. */
const NEAR_END = 0.2;
const KEEP_PLACE = { startRenderingFromBottom: true, autoscrollToBottomThreshold: NEAR_END, animateAutoScrollToBottom: false };
// Each row drawn for the first time moves all those below it. Far enough ahead, an older page is drawn in one go, not row by row.
const DRAW_AHEAD = { atEnd: 250, readingBack: 2000 };
const styles = StyleSheet.create({ content: { paddingHorizontal: GAP, paddingBottom: 6 } });

const renderRow = ({ item }: { item: TimelineRow }): ReactElement => <TimelineItem {...item} />;
// FlashList makes its scroller an Animated one. Its default already is, and both layers redraw for each row that it recycles.
const renderScroller = (props: ScrollViewProps): ReactElement => <ScrollView {...props} scrollEventThrottle={1} />;

export function Timeline({ thread, messages }: { thread: Negotiation; messages: Message[] }): ReactNode {
    const { id, theirReadSeq, pendingProposal } = thread;
    const list = useRef<FlashListRef<TimelineRow>>(null);
    const myId = useMe().id;
    const outbox = useOutbox(useShallow(all => all.filter(unsent => unsent.negotiationId === id)));
    const unreadAtOpening = useUnreadAtOpening(thread);
    const rows = toTimelineRows(messages, outbox, { myId, theirReadSeq, unreadAtOpening });
    const pendingIndex = rows.findIndex(row => row.kind === "pending");
    const [isAtEnd, setAtEnd] = useState(true);
    const [offScreenId, setOffScreenId] = useState<string>();
    const isPendingHidden =
        pendingProposal && (pendingProposal.id === offScreenId || pendingProposal.seq < (messages[0]?.seq ?? 0));
    const [jumps, setJumps] = useState(0);
    useReadMark(thread, isAtEnd ? contiguousSeq(messages) : 0);

    const justSent = outbox.at(-1)?.clientId;
    useEffect(() => void (justSent && list.current?.scrollToEnd({ animated: false })), [justSent]);

    const followScroll = ({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }: NativeSyntheticEvent<NativeScrollEvent>): void => {
        const { startIndex = 0, endIndex = Infinity } = list.current?.computeVisibleIndices() ?? {};
        setAtEnd(contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END));
        setOffScreenId(pendingIndex < startIndex || pendingIndex > endIndex ? rows[pendingIndex]?.id : undefined);
    };

    // The list starts afresh at the proposal: scrolled there from its end, it would return as soon as a new row was measured.
    const goToPending = (pending: Message): Promise<void> =>
        loadAround(pending).then(
            () => setJumps(count => count + 1),
            (error: CallFailed) => toast(error.message),
        );

    return (
        <>
            <FlashList
                key={jumps}
                initialScrollIndex={jumps > 0 && pendingIndex >= 0 ? pendingIndex : undefined}
                ref={list}
                testID="timeline"
                data={rows}
                renderItem={renderRow}
                keyExtractor={row => row.id}
                getItemType={row => row.kind}
                maintainVisibleContentPosition={KEEP_PLACE}
                drawDistance={isAtEnd ? DRAW_AHEAD.atEnd : DRAW_AHEAD.readingBack}
                onStartReached={() => void loadEarlier(id).catch(() => undefined)}
                onStartReachedThreshold={1}
                renderScrollComponent={renderScroller}
                onScroll={followScroll}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={styles.content}
            />
            <Shortcuts
                pending={isPendingHidden ? pendingProposal : null}
                unread={
                    isAtEnd
                        ? undefined
                        : messages.filter(({ seq, senderId }) => seq > thread.myReadSeq && senderId && senderId !== myId).length
                }
                onPending={goToPending}
                onLatest={() => list.current?.scrollToEnd({ animated: false })}
            />
        </>
    );
}
