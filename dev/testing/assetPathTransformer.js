/** An imported audio asset becomes its path, which expo-asset passes on as the asset's URI. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
