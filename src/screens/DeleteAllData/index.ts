export { DeleteAllDataRow } from './DeleteAllDataRow';
export { useDeleteAllData } from './useDeleteAllData';
