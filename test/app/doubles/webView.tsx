import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** The scripts that the app has run in its web views. */
export const injectJavaScript = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View testID="web-view" {...props} />;
}

/** An Expo DOM component. A test calls its props, as the page would across the bridge. Expo keeps the first. */
export function DomComponent({ ref: _ref, ...props }) {
  const [{ dom, filePath, ...firstProps }] = useState(props);
  return <View testID="dom-component" {...props} firstProps={firstProps} />;
}
