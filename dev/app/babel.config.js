module.exports = require('@fivefold/mobile/babel.config');
