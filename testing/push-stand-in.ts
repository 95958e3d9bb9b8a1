import express from "express";
import { once } from "node:events";

const DEAD = { status: "error", message: "gone", details: { error: "DeviceNotRegistered" } };

/** Expo's push service on loopback, built from the SDK's types. A token's name says how it fails. */
export async function startPushStandIn() {
    const expo = { pushes: [], refused: 0, isDown: false };
    const app = express().use(express.json());
    app.post("/--/api/v2/push/send", ({ body }, response) => {
        if (expo.isDown) return response.status(503).json({ errors: [{ code: "DOWN", message: `refusal ${++expo.refused}` }] });
        expo.pushes.push(...body);
        response.json({ data: body.map(({ to }) => (to.includes("dead-ticket") ? DEAD : { status: "ok", id: to })) });
    });
    app.post("/--/api/v2/push/getReceipts", ({ body }, response) =>
        response.json({
            data: Object.fromEntries(body.ids.map(id => [id, id.includes("dead-receipt") ? DEAD : { status: "ok" }])),
        }),
    );
    const server = app.listen(0, "127.0.0.1");
    await once(server, "listening");
    return Object.assign(expo, { server, url: `http://127.0.0.1:${server.address().port}` });
}
