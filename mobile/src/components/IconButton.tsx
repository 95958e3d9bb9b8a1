import type { Tone } from "@/theme/palettes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

const styles = StyleSheet.create({ button: { alignItems: "center" } });

interface Props {
    icon: IconName;
    label: string;
    onPress: () => unknown;
    tone?: Tone;
    outline?: boolean;
    disabled?: boolean;
}

export function IconButton({ icon, label, tone, outline, ...props }: Props): ReactNode {
    return (
        <Tappable aria-label={label} style={styles.button} {...props}>
            <Icon name={icon} tone={tone} outline={outline} size={19} />
        </Tappable>
    );
}
