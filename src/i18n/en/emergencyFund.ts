export const emergencyFund = {};
