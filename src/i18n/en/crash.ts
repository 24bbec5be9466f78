export const crash = {
  title: 'Pennyfern hit a problem',
  message: 'Everything you have saved is safe on this phone. Restart to carry on.',
  restart: 'Restart Pennyfern',
};
