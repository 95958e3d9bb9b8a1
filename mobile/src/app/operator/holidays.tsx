import { BackHeading } from "@/components/BackHeading";
import { Button } from "@/components/Button";
import { WriteDialog } from "@/components/Form/WriteDialog";
import { Group } from "@/components/Group";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Scroll } from "@/components/Scroll";
import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { timeWords } from "@/words/time";
import { fields, type Holiday } from "@unlisted/common";
import type { ReactNode } from "react";

export default function HolidaysScreen(): ReactNode {
    const words = useWords(operatorWords);
    const time = useWords(timeWords);
    const holidays = useList("GET /admin/holidays", {});
    const entry = {
        date: { label: words.date, hint: "YYYY-MM-DD", read: fields.day },
        name: { label: words.name, read: fields.name },
    };
    const add = (): void =>
        present(
            <WriteDialog
                route="PUT /admin/holidays/:date"
                title={words.addHoliday}
                explanation={words.holidayExplanation}
                fields={entry}
                input={values => values}
                action={words.addHoliday}
            />,
        );
    const remove = ({ date, name }: Holiday): void =>
        present(
            <WriteDialog
                route="DELETE /admin/holidays/:date"
                title={name}
                explanation={words.holidayExplanation}
                input={() => ({ date })}
                action={words.remove}
            />,
        );
    return (
        <Panel>
            <BackHeading title={words.holidays} />
            <Scroll>
                <Button writes icon="plus" label={words.addHoliday} onPress={add} />
                <Group from={holidays} empty={words.nothing}>
                    {holiday => (
                        <ListRow title={time.date(holiday.date)} detail={holiday.name}>
                            <IconButton
                                icon="trash"
                                label={`${words.remove} ${holiday.date}`}
                                onPress={() => remove(holiday)}
                            />
                        </ListRow>
                    )}
                </Group>
            </Scroll>
        </Panel>
    );
}
