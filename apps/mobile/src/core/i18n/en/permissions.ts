export const permissions = {
  // App Review rejects "Allow" on a button that precedes the system's dialog.
  'permission.continue': 'Continue',

  'notifications.prompt.title': 'Get alerts with the screen off?',
  'notifications.prompt.message':
    'Notifications tell you when a recording stops or a teammate needs help.',
  'notifications.prompt.decline': 'Not now',
};
