const { resolveApiUrl } = require('./resolveApiUrl');

module.exports = (api) => {
  const apiUrlSetting = api.cache.using(() => process.env.DOMKRAT_API_URL);
  const apiUrl = resolveApiUrl(apiUrlSetting, api.env('production'));

  return {
    // The preset adds the worklets plugin and handles the `export * as` syntax in zod.
    presets: ['babel-preset-expo'],
    plugins: [['transform-define', { 'process.env.DOMKRAT_API_URL': apiUrl }]],
  };
};
