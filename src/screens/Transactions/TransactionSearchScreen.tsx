import type { RootScreenProps } from '../../navigation/routes';
import { TransactionBrowser } from './components/TransactionBrowser';

export function TransactionSearchScreen({ route }: RootScreenProps<'TransactionSearch'>) {
  const { filter, shouldFocusSearch } = route.params;
  return (
    <TransactionBrowser
      // Navigating here again with another filter reuses the route; the key restarts its state.
      key={JSON.stringify(filter)}
      navigationButton="back"
      initialFilter={filter}
      shouldFocusSearch={shouldFocusSearch}
    />
  );
}
