import { useServerNow } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { timeWords } from "@/words/time";
import type { Instant } from "@unlisted/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "../Chip";

export function Countdown({ deadline, urgent }: { deadline: Instant; urgent?: boolean }): ReactNode {
    const time = useWords(timeWords);
    const now = useServerNow(1000);
    return (
        <View role="timer">
            <Chip label={time.timeLeft(deadline, now)} tone={urgent ? "turn" : undefined} />
        </View>
    );
}
