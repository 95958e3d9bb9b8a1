import { Refusal, refuse, type Bilingual } from "@unlisted/common";
import type { z } from "zod";

function describe(issue: z.core.$ZodIssue, name: string): Bilingual {
    if (issue.input === undefined) return { en: `${name} is required`, ko: `${name} 값이 필요합니다` };
    if (issue.code === "invalid_type")
        return { en: `${name} must be of type ${issue.expected}`, ko: `${name} 값은 ${issue.expected} 형식이어야 합니다` };
    return { en: `${name}: ${issue.message}`, ko: `${name} 값이 올바르지 않습니다` };
}

export function validate<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) return result.data;
    const issue = result.error.issues[0]!;
    const field = issue.path.findLast(part => typeof part === "string");
    const refusal: unknown = issue.code === "custom" && issue.params?.refusal;
    if (refusal instanceof Refusal) throw new Refusal(422, refusal.code, refusal.detail, field);
    const { en, ko } = describe(issue, field ?? "body");
    throw refuse(422, "invalid", en, ko, field);
}
