import { useLanguage } from "@/services/preferences";
import { Refusal, type FieldReader, type Problem } from "@unlisted/common";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";

export interface FieldSpec<Value = unknown> {
    label: string;
    read: FieldReader<Value>;
    initial?: string;
    hint?: string;
    kind?: "number" | "digits" | "email" | "password" | "newPassword" | "long";
}

export type Specs = Record<string, FieldSpec>;
export type Typed = Record<string, string>;
export type ValuesOf<Fields extends Specs> = { [Name in keyof Fields]: Exclude<ReturnType<Fields[Name]["read"]>, Refusal> };

interface TypedForm<Fields extends Specs> {
    control: Control<Typed>;
    /** The props that tie a Field to this form. */
    field: (name: keyof Fields & string) => { control: Control<Typed>; name: string; spec: FieldSpec };
    submit: (onValid: (values: ValuesOf<Fields>) => void) => void;
    /** Shows a refusal beside its field, or else as `refusal`. */
    showRefusal: (problem: Problem) => void;
    refusal?: Problem;
}

export function optional<Value>(read: FieldReader<Value>): FieldReader<Value | null> {
    return typed => (typed.trim() === "" ? null : read(typed));
}

/** A form of text fields, read and checked by the same rules as the server's. `check` is a rule over several fields. */
export function useTypedForm<Fields extends Specs>(
    specs: Fields,
    check?: (values: ValuesOf<Fields>) => Refusal | undefined,
): TypedForm<Fields> {
    const language = useLanguage();
    const [refusal, setRefusal] = useState<Problem>();
    const { control, handleSubmit, setError } = useForm<Typed>({
        defaultValues: Object.fromEntries(Object.entries(specs).map(([name, spec]) => [name, spec.initial ?? ""])),
        resolver: typed => {
            const results = Object.entries(specs).map(([name, spec]) => [name, spec.read(typed[name] ?? "")] as const);
            const values = Object.fromEntries(results);
            const unread = results.filter((result): result is [string, Refusal] => result[1] instanceof Refusal);
            const broken = unread.length === 0 ? check?.(values as ValuesOf<Fields>) : undefined;
            if (broken) unread.push([broken.field!, broken]);
            if (unread.length === 0) return { values: values as Typed, errors: {} };
            return {
                values: {},
                errors: Object.fromEntries(
                    unread.map(([name, { code, detail }]) => [name, { type: code, message: detail[language] }]),
                ),
            };
        },
    });
    return {
        control,
        refusal,
        field: name => ({ control, name, spec: specs[name]! }),
        submit: onValid => {
            setRefusal(undefined);
            void handleSubmit(values => onValid(values as ValuesOf<Fields>))();
        },
        showRefusal: problem =>
            problem.field && problem.field in specs
                ? setError(problem.field, { message: problem.detail })
                : setRefusal(problem),
    };
}
