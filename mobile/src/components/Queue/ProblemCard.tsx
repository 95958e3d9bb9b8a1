import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { operatorWords } from "@/words/operator";
import { timeWords } from "@/words/time";
import { fields, type Report } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Card } from "../Card";
import { WriteDialog } from "../Form/WriteDialog";
import { ListRow } from "../ListRow";

export function ProblemCard({ report }: { report: Report }): ReactNode {
    const { id, contractId } = report;
    const words = useWords(operatorWords);
    const { contract } = useWords(contractWords);
    const time = useWords(timeWords);
    const resolving = (
        <WriteDialog
            route="POST /admin/reports/:id/resolve"
            title={words.resolve}
            explanation={report.reason}
            fields={{ reason: { label: words.resolution, read: fields.reason, kind: "long" } }}
            input={values => ({ id, ...values })}
            action={words.resolve}
        />
    );
    return (
        <Card>
            <ListRow
                title={report.reason}
                detail={`${report.reporterName} · ${report.companyName} · ${time.moment(report.createdAt)}`}
            />
            <Buttons>
                <Button
                    grow
                    writes
                    label={words.readThread}
                    onPress={() => router.navigate(`/operator/threads/${report.negotiationId}`)}
                />
                {contractId && (
                    <Button grow label={contract} onPress={() => router.navigate(`/operator/contracts/${contractId}`)} />
                )}
                <Button grow writes primary label={words.resolve} onPress={() => present(resolving)} />
            </Buttons>
        </Card>
    );
}
