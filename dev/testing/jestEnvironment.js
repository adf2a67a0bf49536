const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds CanvasKit, on which Skia's Jest mock runs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  }
};
