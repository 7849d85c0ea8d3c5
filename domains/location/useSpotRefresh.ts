export function useSpotRefresh(): void {}
