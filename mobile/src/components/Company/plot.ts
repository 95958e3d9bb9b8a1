import type { PricePoint } from "@unlisted/common";

export const CHART_HEIGHT = 110;
const MARGIN = 6;

export interface ChartProps {
    spots: { x: number; y: number }[];
    width: number;
    color: string;
}

/** Values that are all the same sit in the middle. */
function spread(values: number[], length: number): number[] {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return values.map(value => MARGIN + (length - 2 * MARGIN) * (most === least ? 0.5 : (value - least) / (most - least)));
}

export function plot(points: PricePoint[], width: number): ChartProps["spots"] {
    const heights = spread(
        points.map(point => -point.price),
        CHART_HEIGHT,
    );
    return spread(
        points.map(point => Date.parse(point.at)),
        width,
    ).map((x, index) => ({ x, y: heights[index]! }));
}
