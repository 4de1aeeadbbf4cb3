const KEY = "phoneChoices";

const saved = () => JSON.parse(localStorage.getItem(KEY));

/** Keeps options of the simulated phone, such as its profile, for the next time it is switched on. */
export const choose = (options) =>
  localStorage.setItem(KEY, JSON.stringify({ ...saved(), ...options }));

export const withOwnersChoices = (settings) => ({
  ...settings,
  phone: { ...settings.phone, ...saved() }
});
