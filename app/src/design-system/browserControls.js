// On a phone, the navigator and Paper already answer the system's Back and move the focus.

export function useBrowserBack() {}

export function useEscapeKey() {}

export function useFocusReturn() {}

export function takeFocus() {}
