export const HANGUL_FONTS: Record<string, number> = {
    "Pretendard-regular": require("pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2"),
    "Pretendard-medium": require("pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2"),
};
