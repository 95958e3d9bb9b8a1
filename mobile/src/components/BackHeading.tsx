import { goBack } from "@/services/navigation";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Band } from "./Band";
import { Card } from "./Card";
import { Fill } from "./Fill";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Type } from "./Type";

const styles = StyleSheet.create({ card: { paddingVertical: 6, gap: 6 }, edge: { marginHorizontal: -10 } });

interface Props {
    title: string;
    subtitle?: ReactNode;
    before?: ReactNode;
    after?: ReactNode;
    /** An icon button, opposite Back. */
    corner?: ReactNode;
}

export function BackHeading({ title, subtitle, before, after, corner, children }: PropsWithChildren<Props>): ReactNode {
    return (
        <Band at="top">
            <Card style={styles.card}>
                <Row>
                    <Row style={styles.edge}>
                        <IconButton icon="chevron-left" label={useWords(generalWords).back} onPress={goBack} />
                    </Row>
                    {before}
                    <Fill>
                        <Type size="strong" role="heading" numberOfLines={2}>
                            {title}
                        </Type>
                        {subtitle !== undefined && (
                            <Type size="caption" numberOfLines={2}>
                                {subtitle}
                            </Type>
                        )}
                    </Fill>
                    {after}
                    {corner && <Row style={styles.edge}>{corner}</Row>}
                </Row>
                {children}
            </Card>
        </Band>
    );
}
