export interface ReceiptAdapters {}
