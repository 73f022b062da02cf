const { createMetroConfig } = require('./tools/createMetroConfig');

module.exports = createMetroConfig(__dirname);
