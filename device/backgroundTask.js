import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { withCodedFailures } from "./failures.js";

const NAME = "sandiq-upkeep";
const SHORTEST_INTERVAL_MINUTES = 15;

export default withCodedFailures({
  define: (run) =>
    defineTask(NAME, async () => {
      try {
        await run();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    }),
  schedule: () => registerTaskAsync(NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
});
