import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { formatCount, MAX_AMOUNT, parseWholeNumber } from "@unlisted/common";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../IconButton";
import { Field, type FieldProps } from "./Field";
import { QuickPicks } from "./QuickPicks";

const styles = StyleSheet.create({ figure: { textAlign: "center", fontSize: 21, paddingVertical: 9 } });

interface Props extends FieldProps {
    step: number;
    most?: number;
    /** Values worth one tap, by name. */
    picks?: Record<string, number | null | undefined>;
}

export function Stepper({ step, most = MAX_AMOUNT, picks, ...props }: Props): ReactNode {
    const words = useWords(generalWords);
    const { value, onChange } = useController({ control: props.control, name: props.name }).field;
    const steps = (parseWholeNumber(value) ?? 0) / step;
    const moveTo = (count: number): void => onChange(formatCount(Math.min(Math.max(count, 1) * step, most)));
    const options = Object.entries(picks ?? {}).flatMap(([name, pick]) =>
        pick ? [{ label: `${name} ${formatCount(pick)}`, value: formatCount(pick) }] : [],
    );
    return (
        <View>
            <Field
                {...props}
                style={styles.figure}
                before={
                    <IconButton
                        icon="minus"
                        label={words.lower(props.spec.label)}
                        onPress={() => moveTo(Math.ceil(steps) - 1)}
                    />
                }
                after={
                    <IconButton
                        icon="plus"
                        label={words.raise(props.spec.label)}
                        onPress={() => moveTo(Math.floor(steps) + 1)}
                    />
                }
            />
            <QuickPicks {...props} options={options} />
        </View>
    );
}
