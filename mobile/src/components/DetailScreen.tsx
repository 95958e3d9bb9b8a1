import { useRead } from "@/data/reads";
import { useRouteId } from "@/services/navigation";
import type { ReadRoute, RouteAnswer, RouteInput } from "@unlisted/common";
import type { ReactNode } from "react";
import { BackHeading } from "./BackHeading";
import { Loaded } from "./Loaded";
import { Panel } from "./Panel";

interface Props<Name extends ReadRoute> {
    route: Name;
    /** The heading until the entity has loaded. */
    title: string;
    children: (entity: RouteAnswer<Name>) => ReactNode;
}

/** A screen about the one entity whose id is in its path. */
export function DetailScreen<Name extends ReadRoute & `${string}/:id`>({ route, title, children }: Props<Name>): ReactNode {
    const entity = useRead(route, { id: useRouteId() } as RouteInput<Name>);
    return (
        <Panel>
            {!entity.data && <BackHeading title={title} />}
            <Loaded from={entity}>{children}</Loaded>
        </Panel>
    );
}
