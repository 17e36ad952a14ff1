const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's Fetch API, which the jest-expo preset replaces with stubs, for setUpNative.ts. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetchApi = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      URL,
      URLSearchParams,
      TextDecoder,
      structuredClone,
    };
  }
};
