export const diagnosticCalls = {};
