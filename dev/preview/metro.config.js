module.exports = require("@savana/mobile/createMetroConfig")(__dirname);
