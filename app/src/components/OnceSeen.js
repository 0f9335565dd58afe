// A phone's lists draw only the rows around the screen.
const OnceSeen = ({ children }) => children;

export default OnceSeen;
