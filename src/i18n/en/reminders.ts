export const reminders = {
  channelName: 'Payment reminders',
  notification: {
    today: '{{name}} is due today',
    later_one: '{{name}} is due tomorrow',
    later_other: '{{name}} is due in {{count}} days',
  },
  settings: {
    label: 'Payment reminders',
    description: 'At 09:00, before a subscription or loan is due',
    blocked: 'Notifications are blocked in your phone’s settings',
  },
  blockedTitle: 'Notifications are blocked',
  blockedMessage:
    'Allow notifications for Pennyfern in your phone’s settings to get reminders. Due dates and badges in the app still work.',
  offTitle: 'Reminders are off',
  offMessage: 'Get a notification before each payment is due.',
  turnOn: 'Turn on reminders',
  onboarding: {
    title: 'Never miss a payment',
    message:
      'Get a reminder at 09:00 before a subscription or loan is due. Reminders never show amounts.',
    allow: 'Allow notifications',
    skip: 'Not now',
    exampleTime: '09:00',
    exampleSubscription: 'Music',
    exampleLoan: 'Car loan',
  },
};
