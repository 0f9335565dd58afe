import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

/** A view that stays empty until it first comes into sight, unless `isEager`. */
const OnceSeen = ({ isEager, children, ...rest }) => {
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

  return (
    <View ref={place} {...rest}>
      {!isWaiting && children}
    </View>
  );
};

export default OnceSeen;
