// Expo loads config plugins with Node's require, which cannot import TypeScript on Node 20.
const tsx = require('tsx/cjs/api');

module.exports = tsx.require('./withNapewell.ts', module.filename).withNapewell;
