import { useList, type ItemOf } from "@/data/reads";
import { dismiss } from "@/services/overlay";
import type { RouteInput } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { Dialog } from "./Dialog";
import { Group } from "./Group";
import { SearchBox } from "./SearchBox";
import { Tappable } from "./Tappable";
import { Type } from "./Type";

type Searchable = "GET /companies" | "GET /admin/contracts";

interface Props<Name extends Searchable> {
    route: Name;
    title: string;
    searchLabel: string;
    labelOf: (item: ItemOf<Name>) => string;
    onPick: (item: ItemOf<Name>) => void;
}

export function Picker<Name extends Searchable>({ route, title, searchLabel, labelOf, onPick }: Props<Name>): ReactNode {
    const [q, setQuery] = useState("");
    const found = useList(route, { q, limit: 8 } as RouteInput<Name>);
    const pick = (item: ItemOf<Name>): void => {
        dismiss();
        onPick(item);
    };
    return (
        <Dialog title={title}>
            <SearchBox label={searchLabel} onSearch={setQuery} />
            <Group from={found} empty="—">
                {item => (
                    <Tappable onPress={() => pick(item)}>
                        <Type>{labelOf(item)}</Type>
                    </Tappable>
                )}
            </Group>
        </Dialog>
    );
}
