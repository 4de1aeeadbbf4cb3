import { registerRootComponent } from "expo";
import createApp from "../../App.js";
import createGallery from "../../gallery/gallery.js";
import { withOwnersChoices } from "./choices.js";
import obeyControls from "./obeyControls.js";
import openPhone from "./openPhone.js";
import servicesOf from "./servicesOf.js";
import drawPrompts from "./systemPrompts.js";
import { withSystemScreens } from "./systemScreens.js";

/** Starts the simulated phone in this page, and the app on it. */
export default async function switchOn() {
  // The time from here to the launch is the simulated phone's, not the app's.
  performance.mark("loaded");
  const settings = withOwnersChoices(await (await fetch("/dev/settings")).json());
  const { phone, erase } = await openPhone(settings);
  obeyControls({ phone, erase, settings });
  if (settings.drawsSystem) drawPrompts(phone);

  function launch() {
    performance.mark("launch");
    const services = servicesOf(phone, settings);
    registerRootComponent(
      createApp(settings.drawsSystem ? withSystemScreens(phone, services) : services)
    );
  }

  // For the console and for tests, which set the phone up before they launch the app.
  window.sandiq = { phone, launch, createGallery };
  if (!settings.holdsLaunch) launch();
}
