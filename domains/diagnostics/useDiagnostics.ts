export function useDiagnostics(): void {}
