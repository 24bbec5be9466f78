export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'See where your money goes',
    message: 'Pennyfern keeps your spending, budgets and savings in one calm place.',
    start: 'Get started',
    quick: { title: 'Three taps to log', message: 'Amount, category, save.' },
    private: {
      title: 'Private by design',
      message: 'On your phone, with no account.',
    },
    plan: { title: 'Plan ahead', message: 'Budgets, bills, loans and goals together.' },
  },
  currency: {
    title: 'Choose your currency',
    message: 'All your records use it. You can change it later.',
    continue: 'Continue with {{code}}',
  },
  theme: {
    title: 'Make it yours',
    message: 'Pick a theme and a colour.',
    preview: 'Example balance',
  },
};
