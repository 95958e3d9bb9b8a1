import { askToDismiss, dismiss, useOverlay } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { cardSurface, themed } from "@/theme/theme";
import { generalWords } from "@/words/general";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Band } from "./Band";
import { DiscardButtons } from "./DiscardButtons";
import { IconButton } from "./IconButton";
import { Note } from "./Note";
import { Row } from "./Row";
import { Scroll } from "./Scroll";
import { Type } from "./Type";

const useStyles = themed(palette => ({
    stage: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 16 },
    dialog: {
        ...cardSurface(palette),
        backgroundColor: palette.panel,
        width: "100%",
        maxWidth: 440,
        flexShrink: 1,
        padding: 4,
    },
    heading: { paddingLeft: 10 },
}));

/** A tap outside does not close it, so that nothing typed is lost by accident. */
export function Dialog({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    const styles = useStyles();
    const words = useWords(generalWords);
    const isAsking = useOverlay(overlay => overlay.isAsking);
    const { top, bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.stage}>
            <View style={[styles.dialog, { marginTop: top + 16, marginBottom: bottom + 16 }]}>
                <Row style={styles.heading}>
                    <Type size="figure" role="heading" fill>
                        {title}
                    </Type>
                    <IconButton icon="xmark" label={words.close} onPress={askToDismiss} />
                </Row>
                {isAsking && (
                    <Band at="top">
                        <Note tone="danger" text={words.discardTyping} />
                        <DiscardButtons onDiscard={dismiss} onKeep={askToDismiss} />
                    </Band>
                )}
                <Scroll>{children}</Scroll>
            </View>
        </KeyboardAvoidingView>
    );
}
