export const companyCalls = {};
