import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Chip } from "../Chip";
import { Row } from "../Row";
import { Tappable } from "../Tappable";
import type { FieldProps } from "./Field";

export function QuickPicks({
    control,
    name,
    options,
}: FieldProps & { options: { label: string; value: string }[] }): ReactNode {
    const { onChange } = useController({ control, name }).field;
    return (
        <Row wrap>
            {options.map(({ label, value }) => (
                <Tappable key={label} onPress={() => onChange(value)}>
                    <Chip label={label} />
                </Tappable>
            ))}
        </Row>
    );
}
