import { MAX_NAME_LENGTH } from "@unlisted/common";
import debounce from "lodash.debounce";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { TextBox } from "./TextBox";

const styles = StyleSheet.create({ icon: { paddingLeft: 12 } });

export function SearchBox({ label, onSearch }: { label: string; onSearch: (text: string) => void }): ReactNode {
    const searchSoon = useMemo(() => debounce(onSearch, 250), [onSearch]);
    const icon = (
        <View style={styles.icon}>
            <Icon name="magnifying-glass" size={14} />
        </View>
    );
    return (
        <TextBox
            label={label}
            placeholder={label}
            before={icon}
            inputMode="search"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={searchSoon}
        />
    );
}
