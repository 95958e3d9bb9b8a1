import { cardSurface, GAP, themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Tappable } from "./Tappable";

const useStyles = themed(palette => ({
    card: { ...cardSurface(palette), padding: GAP, gap: 8 },
    urgent: { borderColor: `${palette.turn}80` },
}));

interface Props extends Pick<ViewProps, "children" | "style" | "testID"> {
    /** Waiting on the person. */
    urgent?: boolean;
    onPress?: () => void;
}

export function Card({ urgent, onPress, style, ...props }: Props): ReactNode {
    const styles = useStyles();
    const look = [styles.card, urgent && styles.urgent, style];
    return onPress ? <Tappable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}
