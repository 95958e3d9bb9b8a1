import { Component, lazy, Suspense, type ReactNode } from "react";
import type { ChartProps } from "./plot";

/** Skia is 3 MB of WebAssembly, so it loads from our own server when a chart first shows. */
const PriceLine = lazy(async () => {
    const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
    await LoadSkiaWeb({ locateFile: file => `${process.env.EXPO_BASE_URL ?? ""}/${file}` });
    return import("./PriceLine");
});

/** Offline, or without WebGL, the rest of the screen still works. Only a class can catch that. */
export class Chart extends Component<ChartProps> {
    state = { hasFailed: false };

    static getDerivedStateFromError(): { hasFailed: boolean } {
        return { hasFailed: true };
    }

    render(): ReactNode {
        return (
            !this.state.hasFailed && (
                <Suspense>
                    <PriceLine {...this.props} />
                </Suspense>
            )
        );
    }
}
