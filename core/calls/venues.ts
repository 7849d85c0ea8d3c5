export const venueCalls = {};
