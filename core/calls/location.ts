export const locationCalls = {};
