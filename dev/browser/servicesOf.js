import createBackend from "../../device/backend.js";
import crypto from "../../device/crypto.js";
import createSignIn from "../../device/signIn.js";
import SandiqError from "../../utils/SandiqError.js";
import createBrowserReader from "../reading/browserReader.js";

/** The simulated phone's services, with the real ones that also work in a browser. */
export default function servicesOf(phone, { serverUrl, realReader }) {
  const simulated = phone.launch();

  const whileOnline = ([name, call]) => [
    name,
    (...args) =>
      phone.network().online ? call(...args) : Promise.reject(new SandiqError("unreachable"))
  ];

  return {
    ...simulated,
    crypto,
    signIn: createSignIn(serverUrl),
    backend: Object.fromEntries(Object.entries(createBackend(serverUrl)).map(whileOnline)),
    thoroughReader: realReader ? createBrowserReader(simulated.photos) : simulated.thoroughReader
  };
}
