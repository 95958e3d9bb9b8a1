import { bilingual, DAY_MS, seoulDay, seoulTime, toInstant, type Day, type Instant } from "@unlisted/common";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";

interface TimeWords {
    today: string;
    date: (day: Day) => string;
    shortDate: (day: Day) => string;
    month: (month: string) => string;
    moment: (instant: Instant) => string;
    deadline: (instant: Instant) => string;
    timeLeft: (deadline: Instant, now: Instant) => string;
}

type Patterns = Record<"today" | "date" | "shortDate" | "weekday" | "month" | "zone" | "days" | "overdue", string>;

// Every time is Seoul's, whatever the phone's zone: date-fns only ever sees a calendar day.
function wordTimes(locale: typeof ko, patterns: Patterns): TimeWords {
    const as = (pattern: string) => (day: Day) => format(parseISO(day), pattern, { locale });
    return {
        today: patterns.today,
        date: as(patterns.date),
        shortDate: as(patterns.shortDate),
        month: as(patterns.month),
        moment: instant => `${as(patterns.shortDate)(seoulDay(instant))} ${seoulTime(instant)}`,
        deadline: instant => `${as(patterns.weekday)(seoulDay(instant))} ${seoulTime(instant)}${patterns.zone}`,
        timeLeft(deadline, now) {
            const left = differenceInMilliseconds(deadline, now);
            if (left < 0) return patterns.overdue;
            const clock = toInstant(left).slice(11, 19);
            return left < DAY_MS ? clock : `${Math.floor(left / DAY_MS)}${patterns.days} ${clock.slice(0, 5)}`;
        },
    };
}

export const timeWords = bilingual(
    wordTimes(enUS, {
        today: "Today",
        date: "d MMM yyyy",
        shortDate: "d MMM",
        weekday: "EEE d MMM,",
        month: "MMMM yyyy",
        zone: " KST",
        days: " d",
        overdue: "Overdue",
    }),
    wordTimes(ko, {
        today: "오늘",
        date: "yyyy년 M월 d일",
        shortDate: "M월 d일",
        weekday: "M월 d일(EEE)",
        month: "yyyy년 M월",
        zone: "(한국 시간)",
        days: "일",
        overdue: "기한 지남",
    }),
);
