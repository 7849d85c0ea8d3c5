export const slotCalls = {};
