import AppText from "./AppText";

const SectionTitle = ({ children }) => (
  <AppText role="heading" aria-level={2} variant="section" className="mb-1 mt-7">
    {children}
  </AppText>
);

export default SectionTitle;
