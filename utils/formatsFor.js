import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ru } from "date-fns/locale/ru";
import { uz } from "date-fns/locale/uz";
import { DAY, HOUR, MINUTE, SECOND } from "../constants/time.js";
import formatNumber from "../locales/formatNumber.js";
import i18n from "../locales/i18n.js";

const DATE_LOCALES = { en: enUS, ru, uz };
const BYTE_UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"];
const TIME_UNITS = Object.entries({ days: DAY, hours: HOUR, minutes: MINUTE, seconds: SECOND });

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
const twoDigits = (number) => String(number).padStart(2, "0");

function startOfMonthKey(key) {
  const [year, month] = key.split("-");
  return new Date(year, month - 1);
}

function createFormats(language) {
  const t = i18n.getFixedT(language, "common");

  const byPattern = (pattern) => (time) => {
    const text = format(time, pattern, { locale: DATE_LOCALES[language] });
    // date-fns capitalises Uzbek months, which Uzbek does not.
    return language === "uz" ? text.toLowerCase() : text;
  };
  const asMonth = (pattern) => (month) =>
    capitalised(byPattern(pattern)(typeof month === "string" ? startOfMonthKey(month) : month));

  return {
    /** 3 March 2026 */
    date: byPattern(t("datePatterns.date")),
    /** 3 March */
    day: byPattern(t("datePatterns.day")),
    /** 3 March 2026, 14:05 */
    dateTime: byPattern(`${t("datePatterns.date")}, HH:mm`),
    time: byPattern("HH:mm"),
    /** March 2026, from a time or from "2026-03" */
    month: asMonth("LLLL y"),
    monthName: asMonth("LLLL"),
    count: (value) => formatNumber(value, language),

    /** In thousands, as the phone's own storage screen counts. */
    bytes(bytes) {
      let amount = bytes;
      let unit = 0;
      for (; amount >= 999.5 && unit < BYTE_UNITS.length - 1; unit++) amount /= 1000;
      const rounded = Number(amount.toFixed(amount < 100 ? 1 : 0));
      return `${formatNumber(rounded, language)}\u00A0${t(`byteUnits.${BYTE_UNITS[unit]}`)}`;
    },

    /** In its largest unit: 3 days, 5 minutes. */
    duration(span) {
      const [unit, length] = TIME_UNITS.find(([, least]) => span >= least) ?? TIME_UNITS.at(-1);
      return t(`timeUnits.${unit}`, { count: Math.round(span / length) });
    },

    /** 0:59 or 1:04:00. Rounded up, so that it never shows zero while time is left. */
    countdown(span) {
      const left = Math.ceil(Math.max(0, span) / SECOND) * SECOND;
      const hours = Math.floor(left / HOUR);
      const minutes = Math.floor((left % HOUR) / MINUTE);
      const seconds = twoDigits((left % MINUTE) / SECOND);
      return hours ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
    }
  };
}

const made = {};

/** Dates, numbers and sizes as that language writes them. */
export default function formatsFor(language) {
  return (made[language] ??= createFormats(language));
}
