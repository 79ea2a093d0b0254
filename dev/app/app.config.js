const { name, slug, scheme, platforms, userInterfaceStyle, web } =
  require('@fivefold/mobile/app.json').expo;

module.exports = { name, slug, scheme, platforms, userInterfaceStyle, web };
