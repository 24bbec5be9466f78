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
    blocked: 'Blocked in your phone’s settings. Switch on to open them.',
  },
  blockedTitle: 'Notifications are blocked',
  blockedMessage:
    'Allow notifications for Pennyfern in your phone’s settings to get reminders. Due dates and badges in the app still work.',
  offMessage: 'Get a notification before each payment.',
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
