import { betterOf, GRADE_COUNT, worstShownWith } from "./grades.js";
import createNewestFirst from "./newestFirst.js";
import parseQuery from "./query.js";
import { numbersIn } from "./searchForm.js";
import wordTerm from "./wordTerm.js";
import createWordTree from "./wordTree.js";

const CHARACTERS_PER_STEP = 8000;
const SORTED_PER_STEP = 500;

/** Up to how many forms it is quicker to read through than to ask the tree about a word. */
const worthReading = ({ word }) => [2000, 400][word.length - 1] ?? 40;

/** Finds screenshots by their search forms. See docs/search.md. */
export default function createSearchIndex() {
  // Each `set` takes a new slot, so what the tree holds for an old one can never be found again.
  const slotOf = new Map();
  const ids = [];
  const times = [];
  const forms = [];
  const numberLists = [];
  const tree = createWordTree();
  const order = createNewestFirst({
    compare: (a, b) => times[b] - times[a] || ids[b] - ids[a],
    isLive: (slot) => forms[slot] !== ""
  });
  let slotsInTree = 0;
  let isPrepared = false;

  function addNextToTree() {
    const form = forms[slotsInTree];
    tree.add(form, slotsInTree++);
    return form.length;
  }

  function remove(id) {
    const slot = slotOf.get(id);
    if (slot === undefined) return;
    slotOf.delete(id);
    forms[slot] = numberLists[slot] = "";
    order.noteRemoval();
  }

  function set(id, form, takenAt) {
    const known = slotOf.get(id);
    if (known !== undefined && forms[known] === form && times[known] === takenAt) return;
    remove(id);
    slotOf.set(id, ids.length);
    order.add(ids.length);
    ids.push(id);
    times.push(takenAt);
    forms.push(form);
    numberLists.push(numbersIn(form));
    if (isPrepared) addNextToTree();
  }

  /** Makes searches fast, in steps of a few milliseconds. Their results do not depend on it. */
  function* prepare() {
    wordTerm("sandiq").machine();
    yield;
    while (order.settle(SORTED_PER_STEP)) yield;
    for (let characters = 0; slotsInTree < forms.length;) {
      characters += addNextToTree();
      if (characters < CHARACTERS_PER_STEP) continue;
      characters = 0;
      yield;
    }
    isPrepared = true;
  }

  function gradeTerm(term, slots) {
    const grades = new Uint8Array(forms.length);
    const lists = term.word ? forms : numberLists;
    const readFrom = term.word && slots.length > worthReading(term) ? slotsInTree : 0;
    if (readFrom) tree.grade(term.machine(), grades);
    if (readFrom === forms.length) return grades;
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index];
      if (slot >= readFrom) grades[slot] = term.gradeIn(lists[slot]);
    }
    return grades;
  }

  function gradeNeed(readings, slots) {
    if (readings.length === 1 && readings[0].length === 1) return gradeTerm(readings[0][0], slots);
    const best = new Uint8Array(forms.length);
    for (const terms of readings) {
      const found = meetingAll(terms, slots, gradeTerm);
      for (const slot of found.slots) best[slot] = betterOf(best[slot], found.grades[slot]);
    }
    return best;
  }

  /** Ids, best first and then newest first. Null when the query is blank. */
  function search(query) {
    if (!query.trim()) return null;
    const needs = parseQuery(query);
    if (!needs.length) return [];
    const { slots, grades } = meetingAll(needs, order.slots(), gradeNeed);
    const byGrade = Array.from({ length: GRADE_COUNT }, () => []);
    for (let index = 0; index < slots.length; index++) {
      byGrade[grades[slots[index]]].push(ids[slots[index]]);
    }
    const best = byGrade.findIndex((found) => found.length);
    return [].concat(...byGrade.slice(0, worstShownWith(best) + 1));
  }

  return { set, remove, search, prepare };
}

/** Narrows slots to those that meet every demand. Each gets the worst of its grades. */
function meetingAll(demands, candidates, gradeDemand) {
  let slots = candidates;
  let worst = null;
  for (const demand of demands) {
    if (!slots.length) break;
    const grades = gradeDemand(demand, slots);
    const kept = [];
    for (let index = 0, count = slots.length; index < count; index++) {
      const slot = slots[index];
      if (!grades[slot]) continue;
      kept.push(slot);
      if (worst && worst[slot] > grades[slot]) grades[slot] = worst[slot];
    }
    slots = kept;
    worst = grades;
  }
  return { slots, grades: worst };
}
