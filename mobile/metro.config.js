const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project is whichever folder Expo runs in, so that another entry point can share this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
