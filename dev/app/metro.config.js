module.exports = require('@fivefold/mobile/metro.config');
