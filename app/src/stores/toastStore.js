import { create } from 'zustand';

let nextToastId = 1;

/** `toasts` is `[{ id, message, actionLabel?, onAction?, isPersistent?, isBrief? }]`, oldest first. */
export const useToastStore = create(() => ({ toasts: [] }));

/** Adds a toast, unless it has no action and one with the same message is already waiting. */
export function enqueueToast(toast) {
    const { toasts } = useToastStore.getState();
    if (toast.onAction || !toasts.some(({ message }) => message === toast.message)) {
        useToastStore.setState({ toasts: [...toasts, { id: nextToastId++, ...toast }] });
    }
}

export function dismissToast(toastId) {
    useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}

export function dismissAllToasts() {
    useToastStore.setState({ toasts: [] });
}
