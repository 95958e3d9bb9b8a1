import { useIsOffline } from "@/services/connection";
import { themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: 16,
        borderWidth: 2,
        borderColor: palette.outline,
        maxWidth: "100%",
    },
    primary: { backgroundColor: palette.accent, borderColor: palette.accent },
    grow: { flexGrow: 1 },
}));

interface ButtonProps {
    label: string;
    onPress: () => unknown;
    icon?: IconName;
    primary?: boolean;
    danger?: boolean;
    /** Shares the width of a row. */
    grow?: boolean;
    disabled?: boolean;
    /** It leads to a write, so it is disabled offline. */
    writes?: boolean;
}

export function Button({ label, onPress, icon, primary, danger, grow, disabled, writes }: ButtonProps): ReactNode {
    const styles = useStyles();
    const isOffline = useIsOffline();
    const tone = primary ? "onAccent" : danger ? "danger" : "text";
    return (
        <Tappable
            onPress={onPress}
            disabled={disabled || (writes && isOffline)}
            style={[styles.button, primary && styles.primary, grow && styles.grow]}
        >
            {icon && <Icon name={icon} tone={tone} size={14} />}
            <Type size="strong" tone={tone} centred>
                {label}
            </Type>
        </Tappable>
    );
}
