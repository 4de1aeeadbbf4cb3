/** Checks the server's address as given to the build. Tokens and text travel there. */
export default function serverAddress(given, { isRelease }) {
  const address = given?.trim().replace(/\/+$/, "") ?? "";
  const scheme = /^(https?):\/\/[^\s/?#]+[^\s?#]*$/i.exec(address)?.[1].toLowerCase();
  if (!scheme) {
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address, like https://example.uz");
  }
  if (isRelease && scheme !== "https") {
    throw new Error(`A release build needs an https EXPO_PUBLIC_SERVER_URL, not ${address}`);
  }
  return address;
}
