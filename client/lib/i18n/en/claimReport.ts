export const claimReport = {};
