// The only module mocks: native libraries that cannot load under Jest. Anything
// else is replaced through PlatformServices.
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
)

// expo-router's test library replaces react-native-reanimated with this module.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated/mock')
  return {
    ...reanimated,
    makeMutable: reanimated.useSharedValue,
    useReducedMotion: () => false,
  }
})

// Metro bundles the source, whose callbacks Babel turns into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
)

// Metro bundles the source. The compiled files use an outdated JSX transform.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
)

// The test renderer's views have no native handle, and a sheet warns without one.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))

jest.mock('react-native-nitro-modules', () => ({}))

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height: number) => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => createLayout(800),
    measureFirstChildLayout: () => createLayout(800),
    measureItemLayout: () => createLayout(64),
  }
})

// The WebView's JavaScript stays real; only its native view and module are not.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}))

jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('./native-web-view').NativeWebView,
  Commands: jest.requireActual('./native-web-view').webViewCommands,
}))
