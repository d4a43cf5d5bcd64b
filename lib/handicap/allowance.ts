import { sumValues } from './arithmetic';

export type AppliedAllowance = {
  /** In the order of `chUnitsByMember`. */
  shares: { percent: number; units: number }[];
  totalUnits: number;
};

/**
 * Rule 6.2a and Appendix C: the first percentage applies to the lowest Course Handicap, the second to the
 * next, and so on. A single percentage applies to every member, as in "50% of the combined Course Handicap".
 */
export function applyAllowance(chUnitsByMember: number[], allowance: readonly number[]): AppliedAllowance {
  const memberIndexesByRank = [...chUnitsByMember.keys()].sort(
    (a, b) => chUnitsByMember[a] - chUnitsByMember[b],
  );
  const shares = chUnitsByMember.map((chUnits, memberIndex) => {
    const rank = memberIndexesByRank.indexOf(memberIndex);
    const percent = allowance.length === 1 ? allowance[0] : allowance[rank];
    return { percent, units: (chUnits * percent) / 100 };
  });
  return { shares, totalUnits: sumValues(shares.map((share) => share.units)) };
}
