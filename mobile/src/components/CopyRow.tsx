import { copy } from "@/services/clipboard";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";
import { Fill } from "./Fill";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Type } from "./Type";

export function CopyRow({
    label,
    value,
    copied = value,
    large,
}: {
    label: string;
    value: string;
    copied?: string;
    large?: boolean;
}): ReactNode {
    return (
        <Row>
            <Fill>
                <Type size="caption">{label}</Type>
                <Type size={large ? "figure" : "body"} selectable>
                    {value}
                </Type>
            </Fill>
            <IconButton icon="copy" label={useWords(generalWords).copy(label)} onPress={() => copy(copied)} />
        </Row>
    );
}
