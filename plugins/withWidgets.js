module.exports = function withWidgets(config) {
  return config;
};
