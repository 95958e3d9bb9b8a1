import Toast from "react-native-toast-message";

export interface ToastAction {
    label: string;
    run: () => void;
}

export function toast(text: string, action?: ToastAction): void {
    // A dialog has a toast layer of its own, so one that is closing must be gone first.
    setTimeout(() => Toast.show({ type: "pill", text1: text, props: { action }, visibilityTime: action ? 15_000 : 4000 }));
}
