import { Refusal, refuse, type Language } from "@unlisted/common";
import accepts from "accepts";
import type { IncomingMessage } from "node:http";
import type { Logger } from "pino";
import { DatabaseAway } from "../database/database";

export class TooMany extends Refusal {
    constructor(readonly retryAfterSeconds: number) {
        super(429, "too_many", {
            en: `Too many attempts. Try again in ${retryAfterSeconds} s`,
            ko: `시도가 너무 많습니다. ${retryAfterSeconds}초 뒤에 다시 해 주세요`,
        });
    }
}

export const signedOut = (): Refusal => refuse(401, "unauthorized", "Sign in to continue", "로그인이 필요합니다");
export const notFound = (): Refusal =>
    refuse(404, "not_found", "This does not exist, or is not yours", "없거나 볼 수 없는 항목입니다");
export const malformed = (): Refusal => refuse(400, "malformed_json", "This is not valid JSON", "올바른 JSON이 아닙니다");

export function found<Row>(row: Row | null | undefined): Row {
    if (!row) throw notFound();
    return row;
}

export function languageOf(request: IncomingMessage): Language {
    return accepts(request).language("en", "ko") === "ko" ? "ko" : "en";
}

/** What a client is told about an error. Anything unforeseen is logged, and its details stay here. */
export function toRefusal(err: unknown, log: Logger, requestId?: string): Refusal {
    if (err instanceof Refusal) return err;
    if (err instanceof URIError) return notFound();
    if (err instanceof DatabaseAway) {
        log.warn({ requestId, cause: err.message }, "the database is away");
        return refuse(
            503,
            "unavailable",
            "The service is briefly unavailable. Try again",
            "잠시 서비스를 이용할 수 없습니다. 다시 시도해 주세요",
        );
    }
    const { status = 500, type, message } = err as Error & { status?: number; type?: string };
    if (status === 413) return refuse(413, "too_large", "The request is larger than 1 MB", "요청이 1MB를 넘습니다");
    if (type === "entity.parse.failed") return malformed();
    if (status < 500)
        return refuse(status, "unreadable", `The request cannot be read: ${message}`, `요청을 읽을 수 없습니다: ${message}`);
    log.error({ err, requestId }, "unexpected error");
    return refuse(
        500,
        "internal",
        "Something went wrong on our side. Try again",
        "서버에 문제가 생겼습니다. 다시 시도해 주세요",
    );
}
