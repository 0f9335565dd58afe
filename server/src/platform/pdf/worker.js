import { answerTasks } from "../thread.js";
import { createLayout } from "./layout.js";

answerTasks(({ page, parts }) => {
  const layout = createLayout(page);
  for (const [name, values] of parts) layout[name](...values);
  return layout.finish();
});
