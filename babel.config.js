/**
 * Compiles a migration to a module that exports its text. Each file is then cached by its own
 * content, which an inlined import is not.
 */
const sqlAsText = () => ({
  parserOverride: (sql, options, parse) => parse(`export default ${JSON.stringify(sql)};`, options),
});

/** Makes an imported module run when one of its names is first read. */
const runAtFirstUse = ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }];

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      { test: (file) => file?.endsWith('.sql') ?? false, plugins: [sqlAsText] },
      { test: (file) => /src.deferred.parts\.ts$/.test(file), plugins: [runAtFirstUse] },
    ],
  };
};
