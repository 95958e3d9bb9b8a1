import { LanguageSwitch } from "@/components/Account/LanguageSwitch";
import { SignInCard } from "@/components/Account/SignInCard";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { GAP } from "@/theme/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({ corner: { alignSelf: "flex-end", margin: GAP } });

export default function SignInScreen(): ReactNode {
    return (
        <Panel>
            <View style={styles.corner}>
                <LanguageSwitch />
            </View>
            <Scroll centred>
                <SignInCard />
            </Scroll>
        </Panel>
    );
}
