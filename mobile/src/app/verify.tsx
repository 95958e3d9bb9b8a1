import { BackHeading } from "@/components/BackHeading";
import { useAskBeforeLeaving } from "@/components/Form/use-ask-before-leaving";
import { WriteForm } from "@/components/Form/WriteForm";
import { Note } from "@/components/Note";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { goBack } from "@/services/navigation";
import { useWords } from "@/services/preferences";
import { updateMe, useMe } from "@/services/session";
import { accountWords } from "@/words/account";
import { fields, type User } from "@unlisted/common";
import { useEffect, useState, type ReactNode } from "react";

export default function VerifyScreen(): ReactNode {
    const words = useWords(accountWords);
    const me = useMe();
    const [stage, setStage] = useState<"untouched" | "typed" | "sent">("untouched");
    useAskBeforeLeaving(stage === "typed");
    useEffect(() => void (stage === "sent" && goBack()), [stage]);
    const finish = (user: User): void => {
        updateMe(user);
        setStage("sent");
    };
    return (
        <Panel>
            <BackHeading title={words.verify} />
            <Scroll>
                {me.rejectionReason && <Note tone="danger" text={`${words.verification.rejected}: ${me.rejectionReason}`} />}
                <Note text={words.verifyExplanation} />
                <WriteForm
                    route="POST /me/verification"
                    fields={{
                        legalName: { label: words.legalName, read: fields.name, initial: me.legalName ?? "" },
                        birthDate: {
                            label: words.birthDate,
                            hint: "YYYYMMDD",
                            read: fields.day,
                            kind: "digits",
                            initial: me.birthDate ?? "",
                        },
                        bankName: { label: words.bankName, read: fields.name, initial: me.bankName ?? "" },
                        bankAccount: { label: words.bankAccount, read: fields.accountNumber, kind: "digits" },
                    }}
                    input={values => values}
                    blocked={me.verification === "verified" ? words.verification.verified : undefined}
                    action={words.submit}
                    onType={() => setStage("typed")}
                    onDone={finish}
                />
            </Scroll>
        </Panel>
    );
}
