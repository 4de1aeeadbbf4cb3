const NO_BREAK_SPACE = "\u00A0";

// By hand, because phones and browsers disagree about Uzbek.
const MARKS = {
  en: { thousands: ",", decimal: "." },
  ru: { thousands: NO_BREAK_SPACE, decimal: "," },
  uz: { thousands: NO_BREAK_SPACE, decimal: "," }
};

export default function formatNumber(value, language) {
  const { thousands, decimal } = MARKS[language];
  const [whole, ...fraction] = String(value).split(".");
  return [whole.replace(/\B(?=(\d{3})+$)/g, thousands), ...fraction].join(decimal);
}
