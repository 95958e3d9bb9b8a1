import { expect } from "@playwright/test";
import { PASSWORD } from "../testing/person";

/** A page, driven by what a person sees on it. */
export class Phone {
    constructor(page, url) {
        Object.assign(this, { page, url });
    }

    role = (role, name) => this.page.getByRole(role, { name, exact: true });
    button = name => this.role("button", name).last();
    field = label => this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    text = text => this.page.getByText(text).filter({ visible: true });
    messages = () => this.page.getByTestId("message").filter({ visible: true });

    go = path => this.page.goto(`${this.url}/app${path}`);
    tab = name => this.role("tab", new RegExp(`^${name}`)).click();
    choose = name => this.role("radio", new RegExp(`^${name}`)).click();
    row = text => this.page.getByRole("button").filter({ hasText: text }).first().click();
    lacks = text => expect(this.text(text)).toHaveCount(0);

    async tap(...names) {
        for (const name of names) await this.button(name).click();
    }

    /** Taps a dialog's button, and waits for the dialog to close. */
    async confirm(name) {
        await this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
        await expect(this.page.getByRole("dialog")).toHaveCount(0);
    }

    async fill(values) {
        for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    }

    async sees(...texts) {
        for (const text of texts) await expect(this.text(text).first()).toBeVisible();
    }

    async say(text) {
        await this.fill({ Message: text });
        await this.tap("Send");
    }

    async signIn({ email, password = PASSWORD }) {
        await this.fill({ Email: email, Password: password });
        await this.tap("Sign in");
    }

    /** The bubbles from top to bottom. The list reuses its views, so their order in the page says nothing. */
    transcript() {
        return this.messages().evaluateAll(all =>
            all.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map(bubble => bubble.textContent),
        );
    }

    /** Puts a switchboard between the page and its socket. `loses` picks the frames that never arrive. */
    async tapLine() {
        const line = { isDown: false, loses: () => false, cut: () => undefined };
        await this.page.routeWebSocket(/\/ws$/, socket => {
            if (line.isDown) return socket.close();
            const server = socket.connectToServer();
            socket.onMessage(frame => line.loses("out", frame) || server.send(frame));
            server.onMessage(frame => line.loses("in", frame) || socket.send(frame));
            line.cut = () => Promise.all([socket.close(), server.close()]);
        });
        return line;
    }
}
