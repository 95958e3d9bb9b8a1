import type { Bilingual, Language } from "./language";
import { MAX_AMOUNT, MAX_EXPIRY_DAYS, MAX_PASSWORD_LENGTH, MIN_AGE, MIN_PASSWORD_LENGTH } from "./limits";
import { formatCount, formatShares, formatWon } from "./money";

/** Why something cannot be done, as a sentence for a person. The server throws it; forms show it beside `field`. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        readonly detail: Bilingual,
        readonly field?: string,
    ) {
        super(detail.en);
    }

    toProblem(language: Language): { status: number; code: string; detail: string; field?: string } {
        return { status: this.status, code: this.code, detail: this.detail[language], field: this.field };
    }
}

export function refuse(status: number, code: string, en: string, ko: string, field?: string): Refusal {
    return new Refusal(status, code, { en, ko }, field);
}

/** Throws the first refusal among the results of some rules. */
export function enforce(...results: (Refusal | undefined)[]): void {
    const broken = results.find(Boolean);
    if (broken) throw broken;
}

/** The refusals that both a form and the server can give. */
export const invalid = {
    blank: () => refuse(422, "blank", "This cannot be blank", "내용을 입력해 주세요"),
    tooLong: (most: number) =>
        refuse(422, "too_long", `Use at most ${formatCount(most)} characters`, `${formatCount(most)}자 이내로 입력해 주세요`),
    character: () =>
        refuse(422, "bad_character", "Remove the character that cannot be stored", "저장할 수 없는 문자를 지워 주세요"),
    wholeNumber: (least: number, most: number) =>
        refuse(
            422,
            "out_of_range",
            `Enter a whole number from ${formatCount(least)} to ${formatCount(most)}`,
            `${formatCount(least)}~${formatCount(most)} 사이의 정수를 입력해 주세요`,
        ),
    day: () =>
        refuse(
            422,
            "bad_date",
            "Enter a real date, year first, such as 1990-03-01",
            "1990-03-01처럼 연도부터 올바른 날짜를 입력해 주세요",
        ),
    email: () =>
        refuse(
            422,
            "bad_email",
            "Enter an email address such as name@example.com",
            "name@example.com 형식의 이메일을 입력해 주세요",
        ),
    password: () =>
        refuse(
            422,
            "bad_password",
            `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
            `${MIN_PASSWORD_LENGTH}~${MAX_PASSWORD_LENGTH}자로 입력해 주세요`,
        ),
    accountNumber: () =>
        refuse(422, "bad_account_number", "Enter the 8 to 20 digits of the account", "계좌번호 8~20자리를 입력해 주세요"),
    underage: () =>
        refuse(
            422,
            "underage",
            `Investors must be ${MIN_AGE} or older`,
            `만 ${MIN_AGE}세 이상만 거래할 수 있습니다`,
            "birthDate",
        ),
    tick: (tick: number) =>
        refuse(
            422,
            "off_tick",
            `Price must be a multiple of ${formatWon(tick)}`,
            `가격은 ${formatWon(tick)} 단위로 입력해 주세요`,
            "price",
        ),
    amount: () =>
        refuse(
            422,
            "over_cap",
            `The total cannot exceed ${formatWon(MAX_AMOUNT)}`,
            `총액은 ${formatWon(MAX_AMOUNT)} 이하여야 합니다`,
            "quantity",
        ),
    minLot: () =>
        refuse(
            422,
            "lot_over_quantity",
            "The minimum lot cannot exceed the quantity",
            "최소 거래 수량은 주문 수량 이하여야 합니다",
            "minLot",
        ),
    expiry: () =>
        refuse(
            422,
            "bad_expiry",
            `Expiry must be 1 to ${MAX_EXPIRY_DAYS} days from today`,
            `만료일은 오늘부터 1~${MAX_EXPIRY_DAYS}일 뒤여야 합니다`,
            "expiresAt",
        ),
    belowLot: (least: number) =>
        refuse(
            422,
            "below_lot",
            `Propose at least ${formatShares.en(least)}`,
            `${formatShares.ko(least)} 이상 제안해 주세요`,
            "quantity",
        ),
    overRemaining: (left: number) =>
        refuse(
            422,
            "over_remaining",
            `This order has only ${formatShares.en(left)} left`,
            `남은 수량은 ${formatShares.ko(left)}입니다`,
            "quantity",
        ),
    belowCommitted: (committed: number) =>
        refuse(
            422,
            "below_committed",
            `Quantity must exceed the ${formatShares.en(committed)} already under contract`,
            `수량은 이미 계약된 ${formatShares.ko(committed)}보다 많아야 합니다`,
            "quantity",
        ),
    sharesShort: (available: number) =>
        refuse(
            422,
            "shares_short",
            `Only ${formatShares.en(available)} ${available === 1 ? "is" : "are"} available`,
            `매도 가능 수량은 ${formatShares.ko(available)}입니다`,
            "quantity",
        ),
};
