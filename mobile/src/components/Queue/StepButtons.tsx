import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { awaitsOperator, reportableStep, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { StepDialog, type Step } from "./StepDialog";

export function nextSteps(contract: Contract): Step[] {
    if (!reportableStep(contract.state)) return [];
    const step = contract.state === "paid" ? "delivered" : "paid";
    return awaitsOperator(contract) ? ["reject-report", step] : [step];
}

export function StepButtons({ contract, steps }: { contract: Contract; steps: Step[] }): ReactNode {
    const words = useWords(operatorWords);
    if (steps.length === 0) return null;
    return (
        <Buttons>
            {steps.map(step => (
                <Button
                    key={step}
                    grow
                    writes
                    primary={awaitsOperator(contract) && (step === "paid" || step === "delivered")}
                    danger={step === "fail"}
                    label={words.steps[step]}
                    onPress={() => present(<StepDialog contract={contract} step={step} />)}
                />
            ))}
        </Buttons>
    );
}
