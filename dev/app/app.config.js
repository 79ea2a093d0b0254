const { expo } = require('@fivefold/mobile/app.json');

// The rest of the app's settings are for native builds, and name files in its own folder.
const SHARED = ['name', 'slug', 'scheme', 'platforms', 'userInterfaceStyle', 'web', 'experiments'];

module.exports = Object.fromEntries(SHARED.map((key) => [key, expo[key]]));
