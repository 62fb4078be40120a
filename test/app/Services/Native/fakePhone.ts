type PlatformName = 'ios' | 'android';

/** The methods that a native module needs to back a `NativeEventEmitter`. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

/**
 * Resets the module registry and installs `nativeModules`. Adapters required afterwards run with
 * their library's real JavaScript, including its argument validation.
 */
export function startPhone(platform: PlatformName, nativeModules: object, apiLevel = 36) {
  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
    select: { value: (spec: Record<string, unknown>) => spec[platform] ?? spec.default },
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}
