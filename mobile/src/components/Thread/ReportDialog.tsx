import { useWords } from "@/services/preferences";
import { toast } from "@/services/toasts";
import { talkWords } from "@/words/talk";
import { fields } from "@unlisted/common";
import type { ReactNode } from "react";
import { WriteDialog } from "../Form/WriteDialog";
import { MyReports } from "./MyReports";

export function ReportDialog({ id }: { id: string }): ReactNode {
    const words = useWords(talkWords);
    return (
        <WriteDialog
            route="POST /negotiations/:id/reports"
            title={words.report}
            explanation={words.reportExplanation}
            fields={{ reason: { label: words.reportField, read: fields.reason, kind: "long" } }}
            input={({ reason }) => ({ id, reason })}
            action={words.reportAction}
            onDone={() => toast(words.reported)}
        >
            <MyReports id={id} />
        </WriteDialog>
    );
}
