module.exports = require("@savana/mobile/tailwind.config");
