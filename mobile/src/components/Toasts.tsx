import type { ToastAction } from "@/services/toasts";
import { cardSurface, themed, TOUCH } from "@/theme/theme";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Button } from "./Button";
import { Row } from "./Row";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    pill: {
        ...cardSurface(palette),
        backgroundColor: palette.raised,
        borderColor: palette.outline,
        borderRadius: 28,
        minHeight: TOUCH,
        maxWidth: "90%",
        paddingHorizontal: 16,
        paddingVertical: 6,
    },
}));

export function Toasts(): ReactNode {
    const styles = useStyles();
    const pill = ({ text1, isVisible, hide, props: { action } }: ToastConfigParams<{ action?: ToastAction }>): ReactNode =>
        isVisible && (
            <Row role="alert" style={styles.pill}>
                <Type>{text1}</Type>
                {action && (
                    <Button
                        primary
                        label={action.label}
                        onPress={() => {
                            hide();
                            action.run();
                        }}
                    />
                )}
            </Row>
        );
    return <Toast type="pill" config={{ pill }} topOffset={useSafeAreaInsets().top + 16} />;
}
