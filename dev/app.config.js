const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

// The development build supplies the native configuration; this project only serves JavaScript.
module.exports = { name, slug, version, scheme, userInterfaceStyle, web: { output: 'single' } };
