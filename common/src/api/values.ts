import { z } from "zod";
import { fields, type FieldReader, type NumberReader, type TextReader } from "../fields";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "../limits";
import { invalid, Refusal } from "../refusals";

export interface RouteSpec {
    summary: string;
    /** `investor` is any investor; `trader` is a verified one. */
    access: "public" | "user" | "investor" | "trader" | "operator";
    query?: z.ZodObject;
    body?: z.ZodObject;
    /** Absent when the route answers 204 or a file. */
    answer?: z.ZodType;
    /** The media type of a route that answers a file. */
    file?: string;
    /** The answer is too sensitive, or too large, to keep for a repeat of its Idempotency-Key. */
    unstored?: true;
}

/** A request value that is checked by the same reader as its form field. */
export function typed<T>(read: FieldReader<T>): z.ZodType<T, string> {
    return z.string().transform((value, context) => {
        const result = read(value);
        if (!(result instanceof Refusal)) return result;
        context.addIssue({ code: "custom", params: { refusal: result } });
        return z.NEVER;
    });
}

export function text(read: TextReader): z.ZodType<string, string> {
    return typed(read).meta({ minLength: 1, maxLength: read.maxLength });
}

export function whole({ least, most }: Pick<NumberReader, "least" | "most">): z.ZodType<number, number> {
    const inRange = (value: number): boolean => Number.isInteger(value) && value >= least && value <= most;
    return z
        .number()
        .refine(inRange, { params: { refusal: invalid.wholeNumber(least, most) } })
        .meta({ type: "integer", minimum: least, maximum: most });
}

export function wholeInQuery(least: number, most: number): z.ZodType<number, number> {
    return z.coerce.number<number>().pipe(whole({ least, most })).meta({ type: "integer", minimum: least, maximum: most });
}

export const id = z.guid().toLowerCase();
export const search = typed(fields.search).optional();
export const reasonBody = z.object({ reason: text(fields.reason) });
export const pageSize = wholeInQuery(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);
export const pageQuery = z.object({ cursor: z.string().max(2000).optional(), limit: pageSize });

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), next: z.string().nullable() });
}
