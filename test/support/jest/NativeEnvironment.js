const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * A long render blocks the event loop while an emulator closes its idle socket. Node's `fetch`
 * would then reuse that socket and fail, which the app reports as being offline.
 */
function fetchWithoutKeepAlive(input, init) {
  const request = new Request(input, init);
  request.headers.set('connection', 'close');
  return fetch(request);
}

module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  #timers = new Set();

  constructor(config, context) {
    super(config, context);
    // The jest-expo preset replaces these with stubs; setUpNative.ts restores them.
    this.global.nodeFetchApi = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
      FormData,
      URL,
      URLSearchParams,
      TextDecoder,
      structuredClone,
    };
    // A test's `process.env` is a copy, so assigning `TZ` there changes nothing.
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.#timers.add(timer);
      return timer;
    };
  }

  /** Firebase Auth and RTK Query leave timeouts of up to a minute, which would keep Jest running. */
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
