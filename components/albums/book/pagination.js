import firstIndexWhere from "../../../utils/firstIndexWhere.js";
import total from "../../../utils/total.js";

const ROOMY_RHYTHM = [2, 3, 2, 2, 3];
const TIGHT_RHYTHM = [2];

/**
 * Which photos share a page. The title page has one, and the rest follow a rhythm that does not
 * depend on their shapes, so any page is found without looking at those before it.
 */
export default function paginate(photoCount, isRoomy) {
  const rhythm = isRoomy ? ROOMY_RHYTHM : TIGHT_RHYTHM;

  function startOf(page) {
    if (page === 0) return 0;
    const rounds = Math.floor((page - 1) / rhythm.length);
    return 1 + rounds * total(rhythm) + total(rhythm.slice(0, (page - 1) % rhythm.length));
  }

  const pageOf = (index) => firstIndexWhere(photoCount + 1, (page) => startOf(page) > index) - 1;
  return { startOf, pageOf, pageCount: pageOf(photoCount - 1) + 1 };
}
