const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment: presetEnvironmentPath } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(presetEnvironmentPath);

/** Skia's mock runs on CanvasKit, which cannot initialize among React Native's globals. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
