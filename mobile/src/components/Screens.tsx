import { useAccountSync } from "@/data/account-sync";
import { useDestination } from "@/services/destination";
import { useSession } from "@/services/session";
import { usePalette } from "@/theme/theme";
import { router, Stack, usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";

const INVESTOR_SCREENS = [
    ...["(tabs)", "verify", "history", "settings", "companies/[id]/index", "companies/[id]/order"],
    ...["orders/[id]/index", "orders/[id]/modify", "talk/[id]", "contracts/[id]/index", "contracts/[id]/agreement"],
];

/** Which screens exist for whoever is signed in. */
export function Screens(): ReactNode {
    const role = useSession(session => session.tokens && session.user?.role);
    const destination = useDestination(({ path }) => path);
    const isInside = usePathname() !== "/sign-in" && role !== undefined;
    useAccountSync();
    useEffect(() => {
        if (!isInside || !destination) return;
        useDestination.setState({ path: undefined });
        router.navigate(destination);
    }, [isInside, destination]);
    return (
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().ground } }}>
            <Stack.Protected guard={role === "investor"}>
                {INVESTOR_SCREENS.map(name => (
                    <Stack.Screen key={name} name={name} />
                ))}
            </Stack.Protected>
            <Stack.Protected guard={role === "operator"}>
                <Stack.Screen name="operator" />
            </Stack.Protected>
            <Stack.Protected guard={!role}>
                <Stack.Screen name="sign-in" />
            </Stack.Protected>
        </Stack>
    );
}
