export const gameCalls = {};
