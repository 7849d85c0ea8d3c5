import { getCurrentPositionAsync } from 'expo-location';

export const locator = { locate: () => getCurrentPositionAsync() };

export type Locator = typeof locator;
