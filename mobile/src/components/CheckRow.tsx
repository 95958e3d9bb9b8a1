import { themed } from "@/theme/theme";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Tappable } from "./Tappable";

const useStyles = themed(palette => ({
    box: {
        width: 22,
        height: 22,
        borderRadius: 7,
        borderWidth: 2,
        borderColor: palette.muted,
        alignItems: "center",
        justifyContent: "center",
    },
    checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

interface Props {
    isChecked: boolean;
    disabled?: boolean;
    onChange: (isChecked: boolean) => void;
}

export function CheckRow({ isChecked, disabled, onChange, children }: PropsWithChildren<Props>): ReactNode {
    const styles = useStyles();
    return (
        <Tappable role="checkbox" aria-checked={isChecked} disabled={disabled} onPress={() => onChange(!isChecked)}>
            <Row>
                <View style={[styles.box, isChecked && styles.checked]}>
                    {isChecked && <Icon name="check" tone="onAccent" size={12} />}
                </View>
                {children}
            </Row>
        </Tappable>
    );
}
