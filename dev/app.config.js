const { name, slug, scheme, platforms, userInterfaceStyle } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: '../assets/identity/icon.png' },
};
