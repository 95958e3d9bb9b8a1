import { themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { View } from "react-native";

const useStyles = themed(palette => ({ rule: { height: 2, borderRadius: 1, backgroundColor: palette.border } }));

export function Rule(): ReactNode {
    return <View style={useStyles().rule} />;
}
