import { download } from "@/data/download";
import { useRead } from "@/data/reads";
import { useLanguage, useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { contractWords } from "@/words/contract";
import type { Contract } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BackHeading } from "../BackHeading";
import { Band } from "../Band";
import { Button } from "../Button";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { WriteForm } from "../Form/WriteForm";
import { Loaded } from "../Loaded";
import { Scroll } from "../Scroll";
import { Type } from "../Type";
import { partyOf } from "./stage";

export function AgreementView({ contract }: { contract: Contract }): ReactNode {
    const { id } = contract;
    const language = useLanguage();
    const words = useWords(contractWords);
    const party = partyOf(contract, useMe().id);
    const agreement = useRead("GET /contracts/:id/agreement", { id });
    const agreementHash = agreement.data?.hash;
    return (
        <>
            <BackHeading title={agreement.data?.[language].title ?? words.agreement} subtitle={contract.companyName} />
            <Scroll>
                <Loaded from={agreement}>
                    {text => (
                        <>
                            <Card>
                                {text[language].particulars.map(particular => (
                                    <Fact key={particular.label} {...particular} />
                                ))}
                            </Card>
                            {text[language].clauses.map(({ heading, body }) => (
                                <View key={heading}>
                                    <Type size="strong">{heading}</Type>
                                    <Type tone="muted">{body}</Type>
                                </View>
                            ))}
                            <Fact size="tiny" label={words.fingerprint} value={text.hash.replace(/.{16}\B/g, "$& ")} />
                        </>
                    )}
                </Loaded>
            </Scroll>
            <Band at="bottom">
                {agreementHash && contract.state === "awaiting_confirmation" && !contract[`${party}Confirmed`] && (
                    <WriteForm
                        route="POST /contracts/:id/confirm"
                        input={() => ({ id, agreementHash })}
                        action={words.agree}
                        onDone={() => router.dismissTo(`/contracts/${id}`)}
                    />
                )}
                {contract.buyerConfirmed && contract.sellerConfirmed && (
                    <Button
                        writes
                        icon="file-pdf"
                        label={words.savePdf}
                        onPress={() =>
                            download("GET /contracts/:id/agreement.pdf", { id }, `agreement-${contract.paymentRef}.pdf`)
                        }
                    />
                )}
            </Band>
        </>
    );
}
