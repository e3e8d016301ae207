import { readValues } from './readValues';

export const IOS_MODULE_DIRECTORY = 'ios/Landfall/Modules';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/landfall';

// An Objective-C promise method ends with a resolve and a reject block.
const PROMISE_BLOCK_COUNT = 2;

const formatSignature = (methodName, arity) => `${methodName}/${arity}`;

/** Returns the key of NativeModules that index.js passes to a service as `parameterName`. */
export function readInjectedModuleName(parameterName) {
  const [moduleName] = readValues('index.js', `${parameterName}: .*NativeModules\\.(\\w+)`);
  return moduleName;
}

/** Returns a native module whose methods resolve to `[]`, and a list of its "name/arity" calls. */
export function createRecordingModule() {
  const signatures = new Set();

  function createMethod(methodName) {
    return async (...methodArguments) => {
      signatures.add(formatSignature(methodName, methodArguments.length));
      return [];
    };
  }

  return {
    nativeModule: new Proxy({}, { get: (target, methodName) => createMethod(methodName) }),
    listCalledSignatures: () => [...signatures].sort(),
  };
}

export function listSwiftSelectors(swiftPath) {
  return readValues(swiftPath, /@objc\(([\w:]+:)\)/).sort();
}

export function listBridgeSelectors(bridgePath) {
  return readValues(bridgePath, /RCT_EXTERN_METHOD\(([\s\S]+?)\)\n/)
    .map(declaration => declaration.match(/\w+:/g).join(''))
    .sort();
}

/** Returns the "name/arity" of each promise method, as JavaScript calls it. */
export function listBridgeSignatures(bridgePath) {
  return listBridgeSelectors(bridgePath).map(selector => {
    const labels = selector.match(/\w+/g);
    return formatSignature(labels[0], labels.length - PROMISE_BLOCK_COUNT);
  });
}

/** Returns the "name/arity" of each promise method, as JavaScript calls it. */
export function listKotlinSignatures(kotlinPath) {
  return readValues(kotlinPath, /@ReactMethod\s+fun (\w+\([^)]*)promise: Promise/)
    .map(declaration => {
      const parameterNames = declaration.match(/\w+:/g) ?? [];
      return formatSignature(declaration.split('(')[0], parameterNames.length);
    })
    .sort();
}
