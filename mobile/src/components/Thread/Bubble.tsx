import { copy } from "@/services/clipboard";
import { cardSurface, themed } from "@/theme/theme";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable } from "react-native";

const useStyles = themed(palette => ({
    bubble: { ...cardSurface(palette), maxWidth: "80%", marginTop: 8, paddingHorizontal: 10, paddingVertical: 7, gap: 2 },
    theirs: { alignSelf: "flex-start", borderTopLeftRadius: 0 },
    mine: { alignSelf: "flex-end", borderTopRightRadius: 0, backgroundColor: palette.raised, borderColor: palette.raised },
    grouped: { marginTop: 3 },
}));

interface Props {
    isMine: boolean;
    followsOwn?: boolean;
    /** What a long press copies. */
    copied: string;
}

export function Bubble({ isMine, followsOwn, copied, children }: PropsWithChildren<Props>): ReactNode {
    const styles = useStyles();
    return (
        <Pressable
            tabIndex={-1}
            onLongPress={() => copy(copied)}
            style={[styles.bubble, isMine ? styles.mine : styles.theirs, followsOwn && styles.grouped]}
        >
            {children}
        </Pressable>
    );
}
