module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Migrations are imported as strings from the .sql files that drizzle-kit generates.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    // Jest runs CommonJS, which has no import().
    env: { test: { plugins: ['dynamic-import-node'] } },
  };
};
