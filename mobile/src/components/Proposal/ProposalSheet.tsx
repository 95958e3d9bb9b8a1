import { useAvailableShares, useRead } from "@/data/reads";
import { dismiss } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { cardSurface, themed, TOUCH } from "@/theme/theme";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../IconButton";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { Type } from "../Type";
import { ProposalForm, type ProposalSetting } from "./ProposalForm";

const useStyles = themed(palette => ({
    stage: { flex: 1, width: "100%", maxWidth: 480, alignSelf: "center" },
    sheet: { ...cardSurface(palette), backgroundColor: palette.panel },
    handle: { width: 40, height: 4, marginTop: 12, borderRadius: 2, alignSelf: "center", backgroundColor: palette.outline },
    content: { paddingHorizontal: 16, gap: 6 },
    heading: { paddingLeft: TOUCH },
}));

export function ProposalSheet({ companyId, ...setting }: ProposalSetting & { companyId: string }): ReactNode {
    const styles = useStyles();
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const { top, bottom } = useSafeAreaInsets();
    const company = useRead("GET /companies/:id", { id: companyId });
    const available = useAvailableShares(companyId);
    // A sell order has reserved its shares already; whoever answers a buy order has not.
    const sellable = setting.order.side === "buy" && setting.mySide === "sell" ? available : undefined;
    return (
        <View style={styles.stage}>
            <BottomSheet
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                enableOverDrag={false}
                overDragResistanceFactor={0}
                enablePanDownToClose
                onClose={dismiss}
                topInset={top}
                keyboardBlurBehavior="restore"
                backgroundComponent={({ style }) => <View style={[style, styles.sheet]} />}
                handleComponent={() => <View style={styles.handle} />}
            >
                <BottomSheetScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, { paddingBottom: bottom + 16 }]}
                >
                    <Row style={styles.heading}>
                        <Type size="figure" role="heading" centred fill>
                            {setting.isCounter ? words.counter : words.propose}
                        </Type>
                        <IconButton icon="xmark" label={general.close} onPress={dismiss} />
                    </Row>
                    <Loaded from={company}>
                        {loaded => <ProposalForm {...setting} company={loaded} sellable={sellable} />}
                    </Loaded>
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}
