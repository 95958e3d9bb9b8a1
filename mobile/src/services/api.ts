import { generalWords } from "@/words/general";
import { routeRequest, type Problem, type RouteAnswer, type RouteInput, type RouteName } from "@unlisted/common";
import axios, { type AxiosError, type AxiosRequestConfig } from "axios";
import { Platform } from "react-native";
import { usePreferences, wordsOf } from "./preferences";
import { useSession } from "./session";

export const SERVER_URL =
    Platform.OS === "web"
        ? location.origin
        : (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:4000").replace(/\/$/, "");

/** A call that did not succeed. Its message is for the person. */
export class CallFailed extends Error {
    constructor(readonly problem?: Problem) {
        super(problem?.detail ?? wordsOf(generalWords).unreachable);
    }

    /** The server said no, so trying again unchanged is no use. */
    get isRefusal(): boolean {
        return this.problem !== undefined && this.problem.status < 500 && this.problem.status !== 429;
    }
}

const http = axios.create({ baseURL: SERVER_URL, timeout: 30_000 });
let refreshing: Promise<void> | undefined;

export async function call<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name>,
    config?: AxiosRequestConfig,
): Promise<RouteAnswer<Name>> {
    return (await http.request<RouteAnswer<Name>>({ ...routeRequest(name, input), ...config })).data;
}

async function rotateTokens(): Promise<void> {
    const { tokens } = useSession.getState();
    if (!tokens) return;
    const next = await call("POST /auth/refresh", { refreshToken: tokens.refreshToken }).catch((error: CallFailed) => {
        // Only the server's own "no" ends a sign-in; a bad network never does.
        if (error.problem?.status !== 401) throw error;
        return undefined;
    });
    if (useSession.getState().tokens === tokens) useSession.setState({ tokens: next });
}

/** One refresh at a time: a second use of a refresh token looks like theft. */
export function refreshTokens(): Promise<void> {
    return (refreshing ??= rotateTokens().finally(() => (refreshing = undefined)));
}

http.interceptors.request.use(config => {
    const { tokens } = useSession.getState();
    config.headers.set("Accept-Language", usePreferences.getState().language);
    if (tokens) config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return config;
});

http.interceptors.response.use(undefined, async ({ response, config }: AxiosError<Problem | undefined>) => {
    if (response?.status === 401 && config && !config.url?.startsWith("/auth/") && !("isRepeat" in config)) {
        await refreshTokens();
        if (useSession.getState().tokens) return http.request(Object.assign(config, { isRepeat: true }));
    }
    throw new CallFailed(response?.data?.detail ? response.data : undefined);
});
