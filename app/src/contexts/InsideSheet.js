import { createContext } from "react";

const InsideSheet = createContext(false);

export default InsideSheet;
