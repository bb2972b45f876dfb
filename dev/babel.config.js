// Expo reads the Babel configuration from the project root, which is this directory.
module.exports = require('../babel.config');
