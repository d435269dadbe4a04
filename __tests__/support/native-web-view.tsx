import { Component } from 'react'
import { View } from 'react-native'

/** The commands that react-native-webview sends to its native view. */
export const webViewCommands = {
  goBack: jest.fn(),
  goForward: jest.fn(),
  reload: jest.fn(),
  stopLoading: jest.fn(),
  injectJavaScript: jest.fn(),
  clearCache: jest.fn(),
}

/** A class, because the library sends commands only to a non-null ref. */
export class NativeWebView extends Component {
  render() {
    return <View {...this.props} testID='web-view' />
  }
}
