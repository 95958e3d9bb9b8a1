import { listingOf, type Listing } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { Fragment, type ReactNode } from "react";
import { Button } from "./Button";
import { Card } from "./Card";
import { Empty } from "./Empty";
import { Loaded } from "./Loaded";
import { Rule } from "./Rule";
import { Type } from "./Type";

interface Props<Item> {
    title?: string;
    from: Listing<Item> | Item[];
    /** Without it, an empty group is not shown. */
    empty?: string;
    emptyAction?: ReactNode;
    children: (item: Item) => ReactNode;
}

/** A titled card of rows, within a screen that scrolls. */
export function Group<Item>({ title, from, empty, emptyAction, children }: Props<Item>): ReactNode {
    const words = useWords(generalWords);
    const listing = Array.isArray(from) ? listingOf(from) : from;
    if (!empty && !listing.data?.length) return null;
    const row = (item: Item, index: number): ReactNode => (
        <Fragment key={(item as { id?: string }).id ?? index}>
            {index > 0 && <Rule />}
            {children(item)}
        </Fragment>
    );
    return (
        <>
            {title && (
                <Type size="caption" role="heading" aria-level={2}>
                    {title}
                </Type>
            )}
            <Card>
                <Loaded from={listing}>
                    {items => (items.length > 0 ? items.map(row) : <Empty text={empty!}>{emptyAction}</Empty>)}
                </Loaded>
                {listing.loadMore && <Button label={words.showMore} onPress={listing.loadMore} />}
            </Card>
        </>
    );
}
