import { themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    disc: { width: 40, height: 40, borderRadius: 20, justifyContent: "center", backgroundColor: palette.raised },
}));

export function Avatar({ initials }: { initials: string }): ReactNode {
    return (
        <View style={useStyles().disc}>
            <Type size="caption" tone="text" centred allowFontScaling={false}>
                {initials}
            </Type>
        </View>
    );
}
