import { askToDismiss, dismiss, useOverlay } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { themed } from "@/theme/theme";
import { generalWords } from "@/words/general";
import { BlurView } from "expo-blur";
import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toasts } from "./Toasts";

const useStyles = themed(palette => ({ scrim: { flex: 1, backgroundColor: palette.scrim } }));

export function OverlayHost(): ReactNode {
    const styles = useStyles();
    const words = useWords(generalWords);
    const content = useOverlay(overlay => overlay.content);
    const serial = useOverlay(overlay => overlay.serial);
    const pathname = usePathname();
    useEffect(dismiss, [pathname]);
    if (!content) return null;
    return (
        <Modal
            aria-label={words.dialog}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={askToDismiss}
        >
            <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />
            <GestureHandlerRootView key={serial} style={styles.scrim}>
                {content}
            </GestureHandlerRootView>
            <Toasts />
        </Modal>
    );
}
