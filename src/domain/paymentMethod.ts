export interface PaymentMethod {
  id: string;
  name: string;
  isBuiltIn: boolean;
}

export const DEFAULT_PAYMENT_METHOD_ID = 'card';

export const BUILT_IN_PAYMENT_METHODS: readonly PaymentMethod[] = [
  { id: 'cash', name: 'Cash', isBuiltIn: true },
  { id: DEFAULT_PAYMENT_METHOD_ID, name: 'Card', isBuiltIn: true },
  { id: 'bank-transfer', name: 'Bank transfer', isBuiltIn: true },
  { id: 'wallet', name: 'Wallet', isBuiltIn: true },
];
