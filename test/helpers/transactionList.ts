import { screen, within } from '@testing-library/react-native';

/** The titles of the rendered rows, sorted, because FlashList renders recycled rows in any order. */
export function getListedTitles() {
  const list = screen.queryByTestId('transaction-list');
  const rows = list ? within(list).queryAllByLabelText(/, [+−]€/) : [];
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]).sort();
}

export function getListedRow(title) {
  return within(screen.getByTestId('transaction-list')).getByLabelText(new RegExp(`^${title}, `));
}
