export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  overview: 'Overview',
  analytics: 'Analytics',
  search: 'Search transactions',
  spentToday: 'Spent today',
  spentInMonth: 'Spent in {{month}}',
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  history: 'History',
  recent: 'Recent',
  seeAllTransactions: 'See all transactions',
  empty: {
    title: 'Add your first transaction',
    message: 'Log what you spend and earn, and see where your money goes.',
    add: 'Add a transaction',
    import: 'Import from a file',
  },
};
