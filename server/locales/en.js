export default {
  name: "English",
  languages: "Language",
  contact: {
    title: "Sign in",
    lead: "We’ll send you a code. If you’re new, it creates your account.",
    ways: "Where to send the code",
    phone: { tab: "Phone", label: "Phone number", example: "90 123 45 67" },
    mail: { tab: "Email", label: "Email address", example: "name@example.com" },
    phoneHint: "In Uzbekistan you can leave out +998.",
    submit: "Send code",
    promise: "Your photos never leave your phone."
  },
  code: {
    title: "Enter the code",
    lead: { phone: "Look for an SMS to", mail: "Look for an email to" },
    label: "6-digit code",
    hint: "It works for 10 minutes. You can leave to read it and come back.",
    submit: "Sign in",
    resend: "Send a new code",
    change: { phone: "Change number", mail: "Change address" },
    resent: "A new code is on its way.",
    recent: "A code was sent a moment ago. If it doesn’t come, ask again in a minute.",
    rationed: "We can’t send every SMS today. If yours doesn’t come, try again tomorrow.",
    useMail: "Sign in by email instead"
  },
  problem: { title: "Can’t sign in", retry: "Try again" },
  errors: {
    phone_invalid: "Enter a mobile number, such as 90 123 45 67.",
    mail_invalid: "Enter an email address, such as name@example.com.",
    phone_not_offered: "We don’t send codes by SMS. Enter your email address.",
    mail_not_offered: "We don’t send codes by email. Enter your phone number.",
    country_not_offered: "We can’t send an SMS to that country.",
    mail_refused: "We can’t deliver email to that address. Check its spelling.",
    code_malformed: "Enter the 6 digits from the message.",
    code_wrong: ({ guessesLeft }) =>
      guessesLeft
        ? `That code isn’t right. Tries left: ${guessesLeft}.`
        : "That code isn’t right, and no tries are left. Ask for a new one.",
    code_expired: "That code no longer works. Ask for a new one.",
    rate_limited: ({ when }) => `Too many tries. Try again ${when}.`,
    sms_paused: ({ when }) => `We can’t send more SMS for now. Try again ${when}.`,
    delivery_failed: "We couldn’t send the code. Try again in a moment.",
    unavailable: "Sandiq isn’t answering right now. Try again in a moment.",
    invalid_request: "This sign-in link doesn’t work. Close this page and start again in Sandiq."
  },
  message: {
    headline: (code) => `Your Sandiq sign-in code: ${code}`,
    lead: "Enter this code to sign in to Sandiq:",
    advice:
      "It works for 10 minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this email."
  }
};
