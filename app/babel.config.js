const { resolveApiUrl } = require('./resolveApiUrl');

module.exports = (api) => {
  const apiUrlSetting = api.cache.using(() => process.env.DOMKRAT_API_URL);
  const apiUrl = resolveApiUrl(apiUrlSetting, api.env('production'));

  return {
    // The preset adds the worklets plugin and handles the `export * as` syntax in zod.
    // Only Expo CLI selects the profile itself, and the default one targets the legacy Hermes.
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
    plugins: [['transform-define', { 'process.env.DOMKRAT_API_URL': apiUrl }]],
  };
};
