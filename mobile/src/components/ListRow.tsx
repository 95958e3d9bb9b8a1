import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "./Card";
import { Fill } from "./Fill";
import { Row } from "./Row";
import { Tappable } from "./Tappable";
import { Type } from "./Type";

interface Props {
    title: ReactNode;
    detail?: ReactNode;
    before?: ReactNode;
    href?: string;
    /** Stands as a card of its own, not as a line in a group. */
    card?: boolean;
    urgent?: boolean;
}

export function ListRow({ title, detail, before, href, card, urgent, children }: PropsWithChildren<Props>): ReactNode {
    const open = href ? () => router.navigate(href) : undefined;
    const content = (
        <Row>
            {before}
            <Fill>
                <Type>{title}</Type>
                {detail !== undefined && (
                    <Type size="caption" numberOfLines={href ? 2 : undefined}>
                        {detail}
                    </Type>
                )}
            </Fill>
            {children}
        </Row>
    );
    if (card)
        return (
            <Card urgent={urgent} onPress={open}>
                {content}
            </Card>
        );
    return open ? <Tappable onPress={open}>{content}</Tappable> : content;
}
