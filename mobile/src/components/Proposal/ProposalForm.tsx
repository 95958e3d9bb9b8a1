import { useWrite } from "@/data/writes";
import { dismiss } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import {
    checkProposal,
    fields,
    formatChange,
    formatCount,
    isSurprisingPrice,
    parseWholeNumber,
    smallestLot,
    type Company,
    type Negotiation,
    type Side,
    type Terms,
} from "@unlisted/common";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../Button";
import { Change } from "../Change";
import { Fact } from "../Fact";
import { Stepper } from "../Form/Stepper";
import { usePriceField } from "../Form/use-price-field";
import { useTypedForm } from "../Form/use-typed-form";
import { Note } from "../Note";
import { Rule } from "../Rule";
import { Sum } from "../Sum";
import { SheetInput } from "./SheetInput";

export interface ProposalSetting {
    to: { orderId: string } | { threadId: string };
    order: NonNullable<Negotiation["order"]>;
    mySide: Side;
    isCounter?: boolean;
    start?: Terms;
    theirPrice?: number | null;
    myPrice?: number | null;
}

export function ProposalForm({
    to,
    order,
    mySide,
    isCounter,
    start,
    theirPrice,
    myPrice,
    company,
    sellable,
}: ProposalSetting & { company: Company; sellable?: number }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const { tickSize, lastPrice } = company;
    const least = smallestLot(order);
    const most = Math.max(least, Math.min(order.remaining, sellable ?? Infinity));
    const form = useTypedForm(
        {
            price: usePriceField(tickSize, start?.price ?? order.price),
            quantity: {
                label: general.quantity,
                hint: words.range(least, most),
                read: fields.quantity,
                kind: "number",
                initial: formatCount(start?.quantity ?? most),
            },
        },
        terms => checkProposal(terms, order, tickSize, sellable),
    );
    const typed = useWatch({ control: form.control });
    const price = parseWholeNumber(typed.price ?? "");
    const [queriedPrice, setQueriedPrice] = useState(0);
    const [isPausing, setPausing] = useState(false);
    const { write, isBusy } = useWrite();

    const query = (surprising: number): void => {
        setQueriedPrice(surprising);
        // The second half of a double tap must not answer the question.
        setPausing(true);
        setTimeout(() => setPausing(false), 700);
    };
    const send = (terms: Terms): void => {
        const onRefused = form.showRefusal;
        if (isSurprisingPrice(terms.price, order.price) && terms.price !== queriedPrice) query(terms.price);
        else if ("threadId" in to)
            write("POST /negotiations/:id/proposals", { id: to.threadId, ...terms }, { onRefused, onDone: dismiss });
        else
            write(
                "POST /orders/:id/negotiations",
                { id: to.orderId, ...terms },
                { onRefused, onDone: thread => router.navigate(`/talk/${thread.id}`) },
            );
    };

    const mine = myPrice ?? order.price;
    const middle = theirPrice && Math.round((theirPrice + mine) / 2 / tickSize) * tickSize;
    const prices = {
        [words.picks.theirs]: theirPrice,
        [words.picks.middle]: middle === mine || middle === theirPrice ? null : middle,
        [words.picks[myPrice ? "mine" : "order"]]: mine,
    };
    const isQueried = price === queriedPrice;
    return (
        <>
            <Stepper {...form.field("price")} Input={SheetInput} step={tickSize} picks={prices} />
            <Stepper
                {...form.field("quantity")}
                Input={SheetInput}
                step={least}
                most={most}
                picks={{ [words.picks.least]: least, [words.picks.most]: most }}
            />
            <Rule />
            <Sum label={words.youMove[mySide]} won={Number(price) * Number(parseWholeNumber(typed.quantity ?? ""))} />
            {lastPrice && <Fact label={words.againstLastTrade} value={<Change price={price ?? null} from={lastPrice} />} />}
            {isQueried && <Note tone="turn" text={words.surprising(formatChange(queriedPrice, order.price))} />}
            {form.refusal && <Note tone="danger" text={form.refusal.detail} />}
            <Button
                primary
                writes
                label={isQueried ? words.sendAnyway : isCounter ? words.sendCounter : words.sendProposal}
                disabled={isBusy || isPausing}
                onPress={() => form.submit(send)}
            />
        </>
    );
}
