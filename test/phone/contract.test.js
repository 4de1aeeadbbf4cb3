import describeContract from "./contract/index.js";

describeContract(process.env.EXPO_OS);
