/** Where the server's sign-in page sends the owner back. It is no screen. */
export const SIGNED_IN_PATH = "signed-in";
