import { colours } from "@portal/domain/look";
import { thumbnailUrl } from "@portal/domain/uploads";
import { Image } from "expo-image";
import { useMemo } from "react";
import { SERVER_URL } from "../constants/settings";
import useCredentials from "../hooks/useCredentials";
import OnceSeen from "./OnceSeen";

/**
 * A stored photo by its `fileUrl`: its thumbnail, unless `isFullSize`. It is fetched when it comes
 * into view, unless `isEager`.
 */
const Photo = ({ fileUrl, label, isFullSize, isEager, style, ...rest }) => {
  const token = useCredentials()?.accessToken;
  const path = isFullSize ? fileUrl : thumbnailUrl(fileUrl);
  const source = useMemo(
    () => ({
      uri: SERVER_URL + path,
      cacheKey: path,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [path, token],
  );
  const frame = [{ backgroundColor: colours.fill }, style];
  return (
    <OnceSeen label={label} style={frame} isEager={isEager}>
      <Image
        source={source}
        recyclingKey={path}
        alt={label}
        accessibilityLabel={label}
        cachePolicy="memory-disk"
        transition={150}
        style={frame}
        {...rest}
      />
    </OnceSeen>
  );
};

export default Photo;
