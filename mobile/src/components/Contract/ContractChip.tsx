import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import type { ContractState } from "@unlisted/common";
import type { ReactNode } from "react";
import { Chip } from "../Chip";

export function ContractChip({ state, isMyTurn }: { state: ContractState; isMyTurn?: boolean }): ReactNode {
    return (
        <Chip
            label={useWords(contractWords).states[state]}
            tone={state === "settled" ? "done" : isMyTurn ? "turn" : undefined}
        />
    );
}
