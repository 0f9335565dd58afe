import { useEffect, useRef } from "react";

const WebPage = ({ url, title, onSignal }) => {
  const frame = useRef(null);

  useEffect(() => {
    const listen = ({ source, data }) =>
      source === frame.current?.contentWindow && onSignal?.(data);
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, [onSignal]);

  // A new frame for each address, or the browser's Back would step through them.
  return (
    <iframe
      key={url}
      ref={frame}
      src={url}
      title={title}
      allow="clipboard-write"
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
};

export default WebPage;
