module.exports = {
  name: 'Tankside Dev',
  slug: 'tankside-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  experiments: { reactCompiler: true },
};
