export const deleteAllData = {};
