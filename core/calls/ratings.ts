export const ratingCalls = {};
