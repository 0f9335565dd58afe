const WebPage = ({ url, title }) => (
  <iframe
    src={url}
    title={title}
    allow="clipboard-write"
    style={{ flex: 1, width: "100%", border: 0 }}
  />
);

export default WebPage;
