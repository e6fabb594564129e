module.exports = require("@savana/mobile/babel.config");
