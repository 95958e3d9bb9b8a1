import { Canvas, Circle, Points } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { CHART_HEIGHT, type ChartProps } from "./plot";

export default function PriceLine({ spots, width, color }: ChartProps): ReactNode {
    return (
        <Canvas style={{ width, height: CHART_HEIGHT }}>
            <Points points={spots} mode="polygon" color={color} style="stroke" strokeWidth={2} strokeCap="round" />
            <Circle c={spots.at(-1)} r={4} color={color} />
        </Canvas>
    );
}
