export { DeleteAllDataRow } from './DeleteAllDataRow';
