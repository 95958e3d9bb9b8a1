const MINUS = "−";
const KOREAN_UNITS = ["", "만", "억", "조"];

// Hermes lacks most of Intl.NumberFormat, and every platform must print the same figure.
export function formatCount(value: number): string {
    return (value < 0 ? MINUS : "") + String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function formatWon(value: number): string {
    return `${value < 0 ? MINUS : ""}₩${formatCount(Math.abs(value))}`;
}

export function formatPrice(value: number | null): string {
    return value === null ? "—" : formatWon(value);
}

export function withSign(value: number, format: (value: number) => string): string {
    return (value > 0 ? "+" : "") + format(value);
}

export function formatTerms({ quantity, price }: { quantity: number; price: number }): string {
    return `${formatCount(quantity)} × ${formatWon(price)}`;
}

export const formatShares = {
    en: (count: number): string => `${formatCount(count)} ${Math.abs(count) === 1 ? "share" : "shares"}`,
    ko: (count: number): string => `${formatCount(count)}주`,
};

/** 123,450,000 reads "1억 2,345만 원". */
export function formatWonInKorean(value: number): string {
    const groups = KOREAN_UNITS.map((unit, place) => ({ unit, digits: Math.floor(value / 10_000 ** place) % 10_000 }));
    const spoken = groups.filter(group => group.digits > 0).map(group => formatCount(group.digits) + group.unit);
    return `${spoken.reverse().join(" ") || "0"} 원`;
}

/** The change from `base` to two decimal places, or "—" when either is unknown. */
export function formatChange(value: number | null, base: number | null): string {
    if (value === null || !base) return "—";
    const hundredths = Math.round((Math.abs(value - base) * 10_000) / base);
    const sign = hundredths === 0 ? "" : value > base ? "+" : MINUS;
    return `${sign}${formatCount(Math.floor(hundredths / 100))}.${String(hundredths % 100).padStart(2, "0")}%`;
}

/** Whole won, rounded down. The rate is scaled to an integer first, so 0.35% of 200,000 is not 699. */
export function estimateTax(amount: number, percent: number): number {
    return Math.floor((amount * Math.round(percent * 1000)) / 100_000);
}
