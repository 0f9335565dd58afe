import { colours } from "@portal/domain/look";
import { thumbnailUrl } from "@portal/domain/uploads";
import { Image } from "expo-image";
import { useMemo } from "react";
import { SERVER_URL } from "../constants/settings";
import useCredentials from "../hooks/useCredentials";

/** A stored photo by its `fileUrl`: its thumbnail, unless `isFullSize`. */
const Photo = ({ fileUrl, label, isFullSize, style, ...rest }) => {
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
  return (
    <Image
      source={source}
      recyclingKey={path}
      alt={label}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      transition={150}
      style={[{ backgroundColor: colours.fill }, style]}
      {...rest}
    />
  );
};

export default Photo;
