import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";
import { WEB_APP_DIR } from "../paths";

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;

// The chart is WebAssembly, React Native for Web writes inline styles, and TLS ends at the proxy.
const POLICY = {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'"],
    upgradeInsecureRequests: null,
};

export function createWebApp(): Router {
    const files = expressStaticGzip(WEB_APP_DIR, {
        index: false,
        serveStatic: {
            setHeaders: (response, path) =>
                void response.setHeader(
                    "Cache-Control",
                    HAS_CONTENT_HASH.test(path) ? "max-age=31536000, immutable" : "no-cache",
                ),
        },
    });
    // Any path without a dot is one of the app's own screens.
    return Router()
        .use(helmet({ contentSecurityPolicy: { directives: POLICY } }))
        .get(/^[^.]*$/, (_request, response) =>
            response.setHeader("Cache-Control", "no-cache").sendFile("index.html", { root: WEB_APP_DIR }),
        )
        .use(files);
}
