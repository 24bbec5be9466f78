export { AppearanceCard } from './components/AppearanceCard';
export { CurrencyList } from './components/CurrencyList';
export { SettingsScreen } from './SettingsScreen';
