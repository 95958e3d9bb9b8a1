import { cardSurface, themed } from "@/theme/theme";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Tappable } from "./Tappable";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    pill: { ...cardSurface(palette), borderRadius: 99, overflow: "hidden" },
    track: { flexGrow: 1 },
    option: { flexGrow: 1, paddingHorizontal: 4, borderRadius: 99, borderWidth: 3, borderColor: palette.card },
    chosen: { backgroundColor: palette.raised },
}));

interface Props<Value extends string> {
    label: string;
    options: Record<Value, string>;
    counts?: Partial<Record<NoInfer<Value>, number>>;
    value: NoInfer<Value>;
    onChange: (value: NoInfer<Value>) => void;
}

export function Segments<Value extends string>({ label, options, counts, value, onChange }: Props<Value>): ReactNode {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.pill}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.track}
            >
                {(Object.keys(options) as Value[]).map(option => (
                    <Tappable
                        key={option}
                        role="radio"
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                        style={[styles.option, option === value && styles.chosen]}
                    >
                        <Type size="caption" tone={option === value ? "text" : "muted"} centred>
                            {counts?.[option] ? `${options[option]} ${counts[option]}` : options[option]}
                        </Type>
                    </Tappable>
                ))}
            </ScrollView>
        </View>
    );
}
