import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

/** Holds a photo's place, with its `label` and `style`, until it comes into view. */
const OnceSeen = ({ label, style, isEager, children }) => {
  const place = useRef(null);
  const [isSeen, setIsSeen] = useState(false);
  const isWaiting = !isSeen && !isEager;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const observer = new window.IntersectionObserver((entries) =>
      setIsSeen(entries.some((entry) => entry.isIntersecting)),
    );
    observer.observe(place.current);
    return () => observer.disconnect();
  }, [isWaiting]);

  if (!isWaiting) return children;
  return <View ref={place} role={label ? "img" : undefined} aria-label={label} style={style} />;
};

export default OnceSeen;
