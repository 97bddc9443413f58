// The preset adds the worklets plugin and handles the `export * as` syntax in zod.
module.exports = { presets: ['babel-preset-expo'] };
