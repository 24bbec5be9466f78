import { listMonthPoints } from '../../src/components/charts/monthPoints';
import { createDateFormatter } from '../../src/domain/dateFormatter';

const { formatMonth } = createDateFormatter(null);

function listAxisLabels(monthCount) {
  return listMonthPoints(Array(monthCount).fill(0), '2026-05', formatMonth)
    .filter((point) => point.axisLabel !== undefined)
    .map((point) => point.axisLabel);
}

test.each([
  [1, ['May']],
  [12, ['Jul', 'Sep', 'Nov', 'Jan', 'Mar', 'May']],
  [49, ['2023', '2024', '2025', '2026']],
  [481, ['1991', '1998', '2005', '2012', '2019', '2026']],
])('listMonthPoints labels the axis of %d months with %j', (monthCount, expectedLabels) => {
  expect(listAxisLabels(monthCount)).toEqual(expectedLabels);
});
