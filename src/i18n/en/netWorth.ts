export const netWorth = {};
