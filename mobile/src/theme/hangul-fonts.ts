export const HANGUL_FONTS: Record<string, number> = {
    "Pretendard-regular": require("pretendard/dist/public/static/Pretendard-Regular.otf"),
    "Pretendard-medium": require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
};
