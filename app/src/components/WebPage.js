import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { WebView } from "react-native-webview";
import { appLinkOf } from "../utils/appLinkOf";
import Button from "./Button";
import EmptyState from "./EmptyState";

const SHOWN_HERE = /^(https?|about):/i;

/**
 * `onSignal` gets the text that the page posts to the app. `onNoApp` is called when no app on the
 * phone takes a link, such as `upi://`. `url` may be one of the app's own files.
 */
const WebPage = ({ url, title, onNoApp, onSignal, ...rest }) => {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const startAgain = () => setAttempt(attempt + 1);
  const isFile = url.startsWith("file:");

  function shouldLoad(request) {
    if (isFile) return request.url.startsWith("file:");
    const appLink = appLinkOf(request.url);
    if (appLink) Linking.openURL(appLink).catch(() => onNoApp?.());
    return SHOWN_HERE.test(request.url);
  }

  const failure = () => (
    <View className="absolute inset-0 bg-page">
      <EmptyState
        icon={CircleAlert}
        title={t("common.couldNotLoad")}
        hint={t("common.unreachable")}
      >
        <Button look="quiet" label={t("common.retry")} onPress={startAgain} />
      </EmptyState>
    </View>
  );

  return (
    <WebView
      key={attempt}
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={["*"]}
      allowFileAccess={isFile}
      onShouldStartLoadWithRequest={shouldLoad}
      onMessage={onSignal && (({ nativeEvent }) => onSignal(nativeEvent.data))}
      // A phone short of memory ends the page's process, which would leave it blank.
      onContentProcessDidTerminate={startAgain}
      onRenderProcessGone={startAgain}
      renderError={failure}
      startInLoadingState
      {...rest}
    />
  );
};

export default WebPage;
