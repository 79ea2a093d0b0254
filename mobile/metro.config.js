const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project is whichever folder Expo runs in, so that another entry point can share this file.
const config = getDefaultConfig(process.cwd());

// A module then runs when it is first used, and not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
