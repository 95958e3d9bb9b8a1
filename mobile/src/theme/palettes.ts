const dark = {
    isDark: true,
    ground: "#131317",
    panel: "#1f1f23",
    card: "#242428",
    raised: "#333338",
    border: "#2d2d32",
    outline: "#46464d",
    scrim: "#00000080",
    shadow: "0 3px 4px rgba(0, 0, 0, 0.4)",
    accent: "#f5f4f9",
    onAccent: "#131317",
    text: "#ffffff",
    muted: "#aaaaaa",
    buy: "#ff8f96",
    sell: "#85b8ff",
    turn: "#ffc861",
    done: "#5fdc9f",
    danger: "#ff8f96",
};

export type Palette = typeof dark;
export const TONES = ["text", "muted", "onAccent", "buy", "sell", "turn", "done", "danger"] as const;
export type Tone = (typeof TONES)[number];

const light: Palette = {
    isDark: false,
    ground: "#e9e8ef",
    panel: "#fcfbff",
    card: "#f2f1f7",
    raised: "#e1e0e8",
    border: "#e0dfe5",
    outline: "#c2c1c9",
    scrim: "#00000040",
    shadow: "0 2px 4px rgba(0, 0, 0, 0.08)",
    accent: "#1f1f23",
    onAccent: "#ffffff",
    text: "#030303",
    muted: "#55555c",
    buy: "#ad1a28",
    sell: "#1550b0",
    turn: "#784c00",
    done: "#0b6139",
    danger: "#ad1a28",
};

export const PALETTES = {
    dark,
    light,
    black: { ...dark, ground: "#000000", panel: "#010101", card: "#16151a", raised: "#2a292e" },
};
