import { chromium } from "../scripts/programs.js";

export const BROWSER = { executablePath: chromium, args: ["--disable-background-networking", "--enable-unsafe-swiftshader"] };

// Far from Seoul, so that a screen which leans on the phone's zone fails.
export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US", timezoneId: "America/New_York" };

/** Starts a page signed in as `person`, without the sign-in screen. */
export async function carrySignIn(page, person, preferences) {
    const user = await person.call("GET /me");
    const { tokens } = person;
    // The page rotates those tokens from here on, so the caller needs its own.
    await person.signIn();
    await page.addInitScript(
        saved => {
            if (sessionStorage.getItem("tokens") !== null) return;
            sessionStorage.setItem("tokens", JSON.stringify(saved.tokens));
            sessionStorage.setItem("cache:user", JSON.stringify(saved.user));
            if (saved.preferences) localStorage.setItem("device\\preferences", JSON.stringify(saved.preferences));
        },
        { tokens, user, preferences },
    );
}
