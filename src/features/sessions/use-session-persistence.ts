export function useSessionPersistence(): void {}
