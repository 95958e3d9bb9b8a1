import { useLanguage } from "@/services/preferences";
import { fontFamily } from "@/theme/fonts";
import { cardSurface, themed, TOUCH, usePalette } from "@/theme/theme";
import { useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

const useStyles = themed(palette => ({
    frame: { ...cardSurface(palette), flexDirection: "row", alignItems: "center" },
    focused: { borderColor: palette.muted },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        paddingHorizontal: 10,
        paddingVertical: 11,
        fontSize: 16,
        color: palette.text,
    },
}));

export interface TextBoxProps extends TextInputProps {
    label: string;
    before?: ReactNode;
    after?: ReactNode;
    ref?: Ref<TextInput>;
    Input?: ComponentType<TextInputProps>;
}

export function TextBox({ label, before, after, style, Input = TextInput, ...props }: TextBoxProps): ReactNode {
    const styles = useStyles();
    const palette = usePalette();
    const family = fontFamily("regular", useLanguage());
    const [isFocused, setFocused] = useState(false);
    return (
        <View style={[styles.frame, isFocused && styles.focused]}>
            {before}
            <Input
                aria-label={label}
                placeholderTextColor={palette.muted}
                keyboardAppearance={palette.isDark ? "dark" : "light"}
                {...props}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={[styles.input, { fontFamily: family }, style]}
            />
            {after}
        </View>
    );
}
