/** Name, sector, and the price that its history wanders around. */
export const SAMPLE_COMPANIES: [string, string, number][] = [
    ["Sample Robotics", "Robotics", 20_000],
    ["Sample Bio", "Health", 45_000],
    ["Sample Pay", "Fintech", 55_000],
    ["Sample Cloud", "Software", 31_000],
    ["Sample Battery", "Energy", 128_000],
    ["Sample Freight", "Logistics", 8_400],
    ["Sample Games", "Software", 17_500],
    ["Sample Orbit", "Aerospace", 240_000],
    ["샘플푸드", "Food", 6_200],
    ["샘플모빌리티", "Logistics", 12_300],
    ["샘플메디컬", "Health", 73_000],
    ["샘플에너지", "Energy", 26_000],
];

export const SAMPLE_DISCLOSURES = [
    {
        title: "Series B round closed",
        body: "The company issued new preferred shares to two funds. The proceeds go to hiring and a second site. This disclosure is fictional.",
    },
    {
        title: "Quarterly results",
        body: "Revenue rose on the quarter before, and the operating loss narrowed. The figures are unaudited. This disclosure is fictional.",
    },
];
