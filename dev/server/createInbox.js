/** Stand-ins for the mail and SMS senders. `messages` holds what they were given, oldest first. */
export default function createInbox() {
  const messages = [];
  const listeners = new Set();

  const sender = (channel) => ({
    async send({ to, text }) {
      const message = { to, channel, text, code: text.match(/\d{6}/)[0], at: Date.now() };
      messages.push(message);
      for (const listener of listeners) listener(message);
    }
  });

  return {
    messages,
    mail: sender("mail"),
    sms: sender("sms"),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
