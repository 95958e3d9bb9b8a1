import { useLiveCompanies } from "@/data/live-companies";
import { useWrite } from "@/data/writes";
import { useIsOffline } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import type { Company } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ifVerified } from "../Account/VerificationNotice";
import { BackHeading } from "../BackHeading";
import { Band } from "../Band";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Note } from "../Note";
import { Scroll } from "../Scroll";
import { BookSide } from "./BookSide";
import { PriceCard } from "./PriceCard";
import { Profile } from "./Profile";

export function CompanyView({ company }: { company: Company }): ReactNode {
    const { id, isWatched } = company;
    const words = useWords(marketWords);
    const { write } = useWrite();
    const isOffline = useIsOffline();
    const isSuspended = company.status === "suspended";
    const toggleWatch = (): void => write(`${isWatched ? "DELETE" : "PUT"} /me/watches/:companyId`, { companyId: id });
    useLiveCompanies([company]);
    return (
        <>
            <BackHeading
                title={company.name}
                subtitle={company.sector}
                corner={
                    <IconButton
                        icon="star"
                        outline={!isWatched}
                        tone={isWatched ? "turn" : "muted"}
                        label={isWatched ? words.unwatch : words.watch}
                        disabled={isOffline}
                        onPress={toggleWatch}
                    />
                }
            />
            <Scroll>
                <PriceCard company={company} />
                <BookSide companyId={id} side="sell" />
                <BookSide companyId={id} side="buy" />
                <Profile company={company} />
            </Scroll>
            <Band at="bottom">
                {isSuspended && <Note tone="turn" text={words.suspended} />}
                <Button
                    primary
                    writes
                    label={words.placeOrder}
                    disabled={isSuspended}
                    onPress={() => ifVerified(() => router.navigate(`/companies/${id}/order`))}
                />
            </Band>
        </>
    );
}
