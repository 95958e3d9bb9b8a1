import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";
import { PagedList } from "../PagedList";
import { DisbursementCard } from "./DisbursementCard";
import { ProblemCard } from "./ProblemCard";
import { QueueCard } from "./QueueCard";

const LANES = {
    payment: ["GET /admin/contracts", "awaiting_settlement"],
    delivery: ["GET /admin/contracts", "paid"],
    disbursements: ["GET /admin/disbursements", "due"],
    problems: ["GET /admin/reports", "open"],
    all: ["GET /admin/contracts", undefined],
} as const;

export type Lane = keyof typeof LANES;

export function QueueList({ lane, q, header }: { lane: Lane; q: string; header: ReactNode }): ReactNode {
    const words = useWords(operatorWords);
    const [route, state] = LANES[lane];
    return (
        <PagedList grid from={useList(route, { state, q })} header={header} empty={words.nothing}>
            {item =>
                "payeeName" in item ? (
                    <DisbursementCard disbursement={item} />
                ) : "reporterId" in item ? (
                    <ProblemCard report={item} />
                ) : (
                    <QueueCard contract={item} />
                )
            }
        </PagedList>
    );
}
