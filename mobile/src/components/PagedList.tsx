import type { Listing } from "@/data/reads";
import { GAP, TAB_BAR_HEIGHT } from "@/theme/theme";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Empty } from "./Empty";
import { Loaded } from "./Loaded";

const COLUMN_WIDTH = 380;
// A row that arrives at the top should be seen, not scrolled past.
const FROM_THE_TOP = { disabled: true };
const styles = StyleSheet.create({
    cell: { padding: GAP / 2, gap: GAP },
    content: { padding: GAP / 2, paddingBottom: TAB_BAR_HEIGHT + 3 * GAP },
});

interface Props<Item> {
    from: Listing<Item>;
    empty: string;
    emptyAction?: ReactNode;
    header?: ReactNode;
    /** Uses several columns in a wide window. */
    grid?: boolean;
    children: (item: Item) => ReactElement;
}

export function PagedList<Item extends { id: string }>({
    from,
    empty,
    emptyAction,
    header,
    grid,
    children,
}: Props<Item>): ReactNode {
    const columns = Math.min(Math.floor(useWindowDimensions().width / COLUMN_WIDTH), 3);
    return (
        <FlashList
            data={from.data}
            numColumns={grid && columns > 1 ? columns : 1}
            keyExtractor={item => item.id}
            renderItem={({ item }) => <View style={styles.cell}>{children(item)}</View>}
            onEndReached={from.loadMore}
            ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
            ListEmptyComponent={<Loaded from={from}>{() => <Empty text={empty}>{emptyAction}</Empty>}</Loaded>}
            maintainVisibleContentPosition={FROM_THE_TOP}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
        />
    );
}
