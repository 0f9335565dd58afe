import { Linking } from "react-native";
import { WebView } from "react-native-webview";

const SHOWN_HERE = /^(https?|about):/i;
const OPENED_BY_ANOTHER_APP = /^(upi|tel|mailto):/i;

/** `onNoApp` is called when no app on the phone takes a link, such as `upi://`. */
const WebPage = ({ url, title, onNoApp, ...rest }) => {
  function shouldLoad(request) {
    if (OPENED_BY_ANOTHER_APP.test(request.url))
      Linking.openURL(request.url).catch(() => onNoApp?.());
    return SHOWN_HERE.test(request.url);
  }
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={shouldLoad}
      startInLoadingState
      {...rest}
    />
  );
};

export default WebPage;
