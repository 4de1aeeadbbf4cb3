import describeContract from "./contract/index.js";

describeContract("oldAndroid");
