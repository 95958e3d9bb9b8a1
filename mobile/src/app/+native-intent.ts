import { holdLinkForSignIn } from "@/services/destination";

export function redirectSystemPath({ path }: { path: string }): string {
    holdLinkForSignIn(path);
    return path;
}
