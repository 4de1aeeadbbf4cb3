import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";

const LATER = {
  week: (time) => addDays(time, 7),
  month: (time) => addMonths(time, 1),
  year: (time) => addYears(time, 1)
};

export const DELAYS = Object.keys(LATER);

/** The same time of day by the phone's calendar. A day that the month lacks becomes its last. */
export const dueAtFor = (createdAt, delay) => LATER[delay](createdAt).getTime();
