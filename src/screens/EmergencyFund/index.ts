export { EmergencyFundFormScreen } from './EmergencyFundFormScreen';
export { EmergencyFundScreen } from './EmergencyFundScreen';
