import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Band } from "./Band";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Rule } from "./Rule";
import { Type } from "./Type";

const styles = StyleSheet.create({ title: { justifyContent: "center", paddingVertical: 6 } });

export function TabHeading({ icon, title, children }: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
    return (
        <Band at="top">
            <Row style={styles.title}>
                <Icon name={icon} tone="text" size={22} />
                <Type size="title" role="heading">
                    {title}
                </Type>
            </Row>
            <Rule />
            {children}
        </Band>
    );
}
