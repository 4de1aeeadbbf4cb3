import { describe, test } from "@jest/globals";
import { HABITS } from "../../../dev/standIns/habits.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import createFakePhone from "../native/fakePhone.js";
import photoChanges from "./photoChanges.js";
import photoContents from "./photoContents.js";
import photoListing from "./photoListing.js";
import secrets from "./secrets.js";
import storedData from "./storedData.js";
import theRest from "./theRest.js";

const PARTS = [photoListing, photoContents, photoChanges, storedData, secrets, theRest];
const SUBJECTS = { adapters: createFakePhone, "stand-ins": createSimulatedPhone };

/** Holds the adapters and the stand-ins to the same promises, those of docs/device-services.md. */
export default function describeContract(profile) {
  for (const [subject, createPhone] of Object.entries(SUBJECTS)) {
    const promise = (name, check) =>
      test(name, () => {
        const phone = createPhone({ profile });
        return check(phone.launch(), phone);
      });
    describe(`the ${subject} on ${profile}`, () => {
      for (const part of PARTS) part(promise, HABITS[profile]);
    });
  }
}
