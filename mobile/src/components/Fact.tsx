import type { ComponentProps, ReactNode } from "react";
import { Row } from "./Row";
import { Type } from "./Type";

/** A label and its value. The value moves to its own line before it would be cut. */
export function Fact({
    label,
    value,
    ...look
}: { label: string; value: ReactNode } & Pick<ComponentProps<typeof Type>, "size" | "tone">): ReactNode {
    return (
        <Row spread wrap>
            <Type size="caption">{label}</Type>
            <Type {...look}>{value}</Type>
        </Row>
    );
}
