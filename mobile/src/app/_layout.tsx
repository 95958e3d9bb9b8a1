import { OverlayHost } from "@/components/OverlayHost";
import { Screens } from "@/components/Screens";
import { Toasts } from "@/components/Toasts";
import { cache } from "@/data/cache";
import { startServices } from "@/data/start";
import { useLanguage } from "@/services/preferences";
import { FONTS } from "@/theme/fonts";
import { usePalette } from "@/theme/theme";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

export { Crashed as ErrorBoundary } from "@/components/Crashed";

startServices();

export default function RootLayout(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const { isDark } = usePalette();
    const language = useLanguage();
    useEffect(() => {
        if (Platform.OS === "web") document.documentElement.lang = language;
    }, [language]);
    // A browser swaps fonts in as they come; a phone cannot.
    if (Platform.OS !== "web" && !areFontsLoaded && !fontError) return null;
    return (
        <GestureHandlerRootView>
            <QueryClientProvider client={cache}>
                <StatusBar style={isDark ? "light" : "dark"} />
                <Screens />
                <Toasts />
                <OverlayHost />
            </QueryClientProvider>
        </GestureHandlerRootView>
    );
}
