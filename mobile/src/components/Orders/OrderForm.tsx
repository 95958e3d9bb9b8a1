import { useAvailableShares } from "@/data/reads";
import { useWrite } from "@/data/writes";
import { useServerNow } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import {
    checkOrder,
    fields,
    formatCount,
    parseWholeNumber,
    seoulDay,
    shiftDay,
    type Company,
    type Order,
    type OrderTerms,
} from "@unlisted/common";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { BackHeading } from "../BackHeading";
import { Band } from "../Band";
import { Button } from "../Button";
import { Field } from "../Form/Field";
import { QuickPicks } from "../Form/QuickPicks";
import { Stepper } from "../Form/Stepper";
import { useAskBeforeLeaving } from "../Form/use-ask-before-leaving";
import { usePriceField } from "../Form/use-price-field";
import { optional, useTypedForm } from "../Form/use-typed-form";
import { Note } from "../Note";
import { Scroll } from "../Scroll";
import { Segments } from "../Segments";
import { Sum } from "../Sum";

const EXPIRY_PICKS = [1, 7, 30, 90];

export function OrderForm({
    company,
    current,
    onReload,
}: {
    company: Company;
    current?: Order;
    onReload?: () => void;
}): ReactNode {
    const { id: companyId, tickSize } = company;
    const general = useWords(generalWords);
    const words = useWords(marketWords);
    const today = seoulDay(useServerNow());
    const available = useAvailableShares(companyId);
    const [side, setSide] = useState(current?.side ?? "buy");
    const sellable =
        side === "sell" && available !== undefined ? words[current ? "moreAvailable" : "available"](available) : undefined;
    const form = useTypedForm(
        {
            price: usePriceField(tickSize, current?.price ?? company.lastPrice),
            quantity: {
                label: general.quantity,
                hint: sellable,
                read: fields.quantity,
                kind: "number",
                initial: current && formatCount(current.quantity),
            },
            minLot: { label: words.minLot, read: fields.quantity, kind: "number", initial: formatCount(current?.minLot ?? 1) },
            expiresAt: {
                label: words.expiry,
                hint: words.expiryHint,
                read: fields.day,
                kind: "number",
                initial: current?.expiresAt ?? shiftDay(today, 30),
            },
            note: { label: words.note, hint: words.noteHint, read: optional(fields.note), initial: current?.note ?? "" },
        },
        terms => checkOrder(terms, { side, tickSize, today, available: available ?? Infinity, current }),
    );
    const [price, quantity] = useWatch({ control: form.control, name: ["price", "quantity"] }).map(parseWholeNumber);
    useAskBeforeLeaving(useFormState({ control: form.control }).isDirty);
    const { write, isBusy } = useWrite();
    const send = (terms: OrderTerms): void => {
        const outcomes = {
            onRefused: form.showRefusal,
            onDone: ({ id }: Order) => router[current ? "dismissTo" : "replace"](`/orders/${id}`),
        };
        if (current) write("PATCH /orders/:id", { id: current.id, version: current.version, ...terms }, outcomes);
        else write("POST /orders", { companyId, side, ...terms }, outcomes);
    };
    const title = current ? words.modifyOrder : words.placeOrder;
    return (
        <>
            <BackHeading title={title} subtitle={company.name} />
            <Scroll>
                {!current && <Segments label={words.side} options={general.sides} value={side} onChange={setSide} />}
                <Stepper {...form.field("price")} step={tickSize} />
                <Stepper {...form.field("quantity")} step={1} />
                <Field {...form.field("minLot")} />
                <Field {...form.field("expiresAt")} />
                <QuickPicks
                    {...form.field("expiresAt")}
                    options={EXPIRY_PICKS.map(days => ({ label: words.days(days), value: shiftDay(today, days) }))}
                />
                <Field {...form.field("note")} />
            </Scroll>
            <Band at="bottom">
                <Sum label={`${general.sides[side]} · ${words.value}`} won={Number(price) * Number(quantity)} />
                {form.refusal && <Note tone="danger" text={form.refusal.detail} />}
                {onReload && form.refusal?.code === "order_changed" ? (
                    <Button primary label={words.reload} onPress={onReload} />
                ) : (
                    <Button primary writes label={title} disabled={isBusy} onPress={() => form.submit(send)} />
                )}
            </Band>
        </>
    );
}
