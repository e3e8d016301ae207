import { createBilling } from '../../src/services/billing/createBilling';
import { createWidget } from '../../src/services/widget/createWidget';
import {
  createRecordingModule,
  IOS_MODULE_DIRECTORY,
  KOTLIN_DIRECTORY,
  listBridgeSelectors,
  listBridgeSignatures,
  listKotlinSignatures,
  listSwiftSelectors,
  readInjectedModuleName,
} from './nativeModules';
import { readValues } from './readValues';

const MODULES = [
  {
    moduleName: readInjectedModuleName('billingModule'),
    kotlinPath: `${KOTLIN_DIRECTORY}/billing/BillingModule.kt`,
    createService: billingModule =>
      createBilling({ billingModule, billingEvents: { addListener: jest.fn() }, platform: 'ios' }),
  },
  {
    moduleName: readInjectedModuleName('widgetModule'),
    kotlinPath: `${KOTLIN_DIRECTORY}/widget/WidgetModule.kt`,
    createService: widgetModule => createWidget({ widgetModule }),
  },
];

/** Calls every method of the service and returns the "name/arity" of its native calls. */
async function recordNativeCalls(createService) {
  const { nativeModule, listCalledSignatures } = createRecordingModule();
  const service = createService(nativeModule);
  const methods = Object.values(service).filter(member => typeof member === 'function');
  await Promise.all(methods.map(method => method()));
  return listCalledSignatures();
}

describe.each(MODULES)('$moduleName', ({ moduleName, kotlinPath, createService }) => {
  const swiftPath = `${IOS_MODULE_DIRECTORY}/${moduleName}.swift`;
  const bridgePath = `${IOS_MODULE_DIRECTORY}/${moduleName}Bridge.m`;

  test.each([
    ['Swift', swiftPath, /@objc\((\w+)\)/],
    ['Objective-C', bridgePath, /RCT_EXTERN_MODULE\((\w+)/],
    ['Kotlin', kotlinPath, /const val NAME = "(\w+)"/],
  ])('has the same name in %s', (language, filePath, pattern) => {
    expect(readValues(filePath, pattern)).toEqual([moduleName]);
  });

  test('exports on iOS exactly the methods and arities that JavaScript calls', async () => {
    expect(listBridgeSignatures(bridgePath)).toEqual(await recordNativeCalls(createService));
  });

  test('exports on Android exactly the methods and arities that JavaScript calls', async () => {
    expect(listKotlinSignatures(kotlinPath)).toEqual(await recordNativeCalls(createService));
  });

  test('implements in Swift exactly the selectors that Objective-C exports', () => {
    expect(listSwiftSelectors(swiftPath)).toEqual(listBridgeSelectors(bridgePath));
  });

  test.each([
    ['getModule', /(\w+)\.NAME ->/],
    ['getReactModuleInfoProvider', /createModuleInfo\((\w+)\.NAME/],
  ])('is registered in LandfallPackage.%s', (methodName, pattern) => {
    const [className] = readValues(kotlinPath, /\nclass (\w+)/);

    expect(readValues(`${KOTLIN_DIRECTORY}/LandfallPackage.kt`, pattern)).toContain(className);
  });
});
