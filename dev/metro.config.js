const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const productionConfig = require('../metro.config');

const { createPdfMiddleware } = requireTypeScript('./report/pdfMiddleware.ts', __filename);

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.resolve(__dirname, '../Frontend'));
config.server.enhanceMiddleware = (handleMetroRequest) => {
  const handlePdfRequest = createPdfMiddleware();
  return (request, response, next) =>
    handlePdfRequest(request, response, () => handleMetroRequest(request, response, next));
};

module.exports = config;
