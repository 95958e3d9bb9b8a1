import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { Note } from "../Note";
import { TextBox, type TextBoxProps } from "../TextBox";
import { Type } from "../Type";
import type { FieldSpec, Typed } from "./use-typed-form";

const styles = StyleSheet.create({ field: { gap: 5 }, long: { minHeight: 80, maxHeight: 220, textAlignVertical: "top" } });

const KINDS: Record<NonNullable<FieldSpec["kind"]>, TextInputProps> = {
    number: { inputMode: "numeric", selectTextOnFocus: true },
    digits: { inputMode: "numeric" },
    email: { inputMode: "email", autoCapitalize: "none", autoComplete: "email", autoCorrect: false },
    password: { secureTextEntry: true, autoCapitalize: "none", autoComplete: "current-password" },
    newPassword: { secureTextEntry: true, autoCapitalize: "none", autoComplete: "new-password" },
    long: { multiline: true, style: styles.long },
};

export interface FieldProps extends Omit<TextBoxProps, "label"> {
    control: Control<Typed>;
    name: string;
    spec: FieldSpec;
}

export function Field({ control, name, spec: { label, hint, kind }, ...props }: FieldProps): ReactNode {
    const {
        field: { value, onChange, ref },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <View style={styles.field}>
            <Type size="caption">{hint ? `${label} · ${hint}` : label}</Type>
            <TextBox ref={ref} label={label} value={value} onChangeText={onChange} {...(kind && KINDS[kind])} {...props} />
            {error && <Note tone="danger" text={error.message!} />}
        </View>
    );
}
