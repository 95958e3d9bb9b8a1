import { Stack } from "expo-router";
import type { ReactNode } from "react";

export default function OperatorStack(): ReactNode {
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
        </Stack>
    );
}
