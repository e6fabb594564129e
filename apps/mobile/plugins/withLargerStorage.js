const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** Android stops AsyncStorage at 6 MB, which a family's accounts on one phone could outgrow. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    const others = project.modResults.filter((entry) => entry.key !== key);
    project.modResults = [...others, { type: "property", key, value: "64" }];
    return project;
  });
