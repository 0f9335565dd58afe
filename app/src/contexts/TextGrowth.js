import { createContext } from "react";

/** The most that text may grow in a place with no room to spare, such as a header. */
const TextGrowth = createContext(2);

export default TextGrowth;
