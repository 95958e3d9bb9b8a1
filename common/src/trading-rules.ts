import type { Message } from "./api/entities";
import { MAX_AMOUNT, MAX_EXPIRY_DAYS, MIN_AGE } from "./limits";
import { invalid, type Refusal } from "./refusals";
import { shiftDay, type Day } from "./seoul-time";
import { LIVE_STATUSES, type OrderStatus, type Side } from "./states";

export interface Terms {
    price: number;
    quantity: number;
}

export interface OrderTerms extends Terms {
    minLot: number;
    expiresAt: Day;
}

interface OrderSetting {
    side: Side;
    tickSize: number;
    today: Day;
    /** The owner's unreserved shares. */
    available: number;
    /** The order as it stands, when it is being modified. */
    current?: OrderTerms & { remaining: number };
}

interface Lots {
    minLot: number;
    remaining: number;
}

const SURPRISING_PRICE_PERCENT = 30;

export function termsOf(proposal: Message): Terms {
    return { price: proposal.proposalPrice!, quantity: proposal.proposalQty! };
}

export function isLive(status: OrderStatus): boolean {
    return LIVE_STATUSES.includes(status);
}

export function oppositeSide(side: Side): Side {
    return side === "buy" ? "sell" : "buy";
}

export function checkOrder(
    order: OrderTerms,
    { side, tickSize, today, available, current }: OrderSetting,
): Refusal | undefined {
    const committed = current ? current.quantity - current.remaining : 0;
    const sellable = available + (current?.quantity ?? 0);
    const expiryInRange = order.expiresAt > today && order.expiresAt <= shiftDay(today, MAX_EXPIRY_DAYS);

    if (order.price !== current?.price && order.price % tickSize !== 0) return invalid.tick(tickSize);
    if (order.quantity <= committed) return invalid.belowCommitted(committed);
    if (order.minLot > order.quantity) return invalid.minLot();
    if (order.price * order.quantity > MAX_AMOUNT) return invalid.amount();
    if (order.expiresAt !== current?.expiresAt && !expiryInRange) return invalid.expiry();
    if (side === "sell" && order.quantity > sellable) return invalid.sharesShort(sellable);
    return undefined;
}

/** The tail of an order may be smaller than its minimum lot, and must still be able to trade. */
export function smallestLot(order: Lots): number {
    return Math.min(order.minLot, order.remaining);
}

export function checkLot(quantity: number, order: Lots): Refusal | undefined {
    if (quantity > order.remaining) return invalid.overRemaining(order.remaining);
    return quantity < smallestLot(order) ? invalid.belowLot(smallestLot(order)) : undefined;
}

/** `available` is given when the proposer would sell shares that no order has reserved. */
export function checkProposal(terms: Terms, order: Lots, tickSize: number, available = Infinity): Refusal | undefined {
    if (terms.price % tickSize !== 0) return invalid.tick(tickSize);
    if (terms.price * terms.quantity > MAX_AMOUNT) return invalid.amount();
    return checkLot(terms.quantity, order) ?? (terms.quantity > available ? invalid.sharesShort(available) : undefined);
}

export function isSurprisingPrice(price: number, orderPrice: number): boolean {
    return Math.abs(price - orderPrice) * 100 > orderPrice * SURPRISING_PRICE_PERCENT;
}

export function checkAge(birthDate: Day, today: Day): Refusal | undefined {
    const latestBirthDate = `${Number(today.slice(0, 4)) - MIN_AGE}${today.slice(4)}`;
    return birthDate > latestBirthDate ? invalid.underage() : undefined;
}
