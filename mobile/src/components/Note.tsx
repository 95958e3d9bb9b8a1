import type { Tone } from "@/theme/palettes";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Type } from "./Type";

/** A line of explanation; with a tone, a warning. */
export function Note({ text, tone, icon }: { text: string; tone?: Tone; icon?: IconName }): ReactNode {
    return (
        <Row role={tone === "danger" ? "alert" : undefined}>
            <Icon name={icon ?? (tone ? "triangle-exclamation" : "circle-info")} tone={tone} size={14} />
            <Type size="caption" tone={tone}>
                {text}
            </Type>
        </Row>
    );
}
