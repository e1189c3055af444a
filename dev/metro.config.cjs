module.exports = require("../scripts/createMetroConfig.cjs")(__dirname);
