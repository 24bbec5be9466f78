export const calendar = {
  goToToday: 'Go to today',
  weekdayInitials: 'S,M,T,W,T,F,S',
  markers: { gain: 'More in', loss: 'More out', due: 'Payment due' },
  dayNet: 'net {{amount}}',
  dayWithoutTransactions: 'no transactions',
  dueCount_one: '{{count}} payment due',
  dueCount_other: '{{count}} payments due',
  dueSources: { subscription: 'Subscription', loan: 'Loan instalment', recurring: 'Recurring' },
  due: 'Due',
  overdue: 'Overdue',
  seeAll: 'See all {{count, number}} transactions',
  emptyDay: { title: 'Nothing on this day', message: 'Tap + to add a transaction.' },
};
