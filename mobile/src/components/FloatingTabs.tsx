import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabPill, type TabSpec } from "./TabPill";

export function FloatingTabs({ tabs }: { tabs: TabSpec[] }): ReactNode {
    return (
        <Tabs
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation }) => (
                <TabPill tabs={tabs} index={state.index} onChoose={name => navigation.navigate(name)} />
            )}
        >
            {tabs.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}
