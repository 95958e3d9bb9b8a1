import { useIsOffline } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { cardSurface, GAP, themed } from "@/theme/theme";
import { generalWords } from "@/words/general";
import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View, type ViewStyle } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Note } from "./Note";
import { SampleLabel } from "./SampleLabel";

const useStyles = themed(palette => ({
    ground: { flex: 1, backgroundColor: palette.ground },
    inset: { flex: 1, padding: GAP, width: "100%", maxWidth: 720, alignSelf: "center" },
    wide: { maxWidth: 1200 },
    panel: { ...cardSurface(palette), flex: 1, backgroundColor: palette.panel, overflow: "hidden" },
    banner: { padding: 8, alignItems: "center", backgroundColor: `${palette.turn}1f` },
}));
// A browser would otherwise let the keyboard reach the tabs that lie behind this one.
const COVERED = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

/** The frame of every screen: clear of the system bars and the keyboard, with the offline banner. */
export function Panel({ wide, children }: PropsWithChildren<{ wide?: boolean }>): ReactNode {
    const styles = useStyles();
    const words = useWords(generalWords);
    const isOffline = useIsOffline();
    const isFocused = useIsFocused();
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.ground, !isFocused && COVERED]}>
            <SafeAreaView role="main" style={[styles.inset, wide && styles.wide]}>
                <SampleLabel />
                <View style={styles.panel}>
                    {isOffline && (
                        <View role="alert" style={styles.banner}>
                            <Note tone="turn" icon="wifi" text={words.offline} />
                        </View>
                    )}
                    {children}
                </View>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}
