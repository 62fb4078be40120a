/** Mounted by the tab navigator while a user is signed in. */
export function useLiveAlerts(): void {}
