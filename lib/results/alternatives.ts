import type { Settings } from '@/lib/handicap';
import { joinParts } from '@/lib/text/labels';
import { formatCount, formatNumber } from '@/lib/text/numbers';

import { buildReport, type Report, type ReportRow } from './report';

export type Alternative = { question: string; explanation: string };

type SettingVariant = { changes: Partial<Settings>; description: string };

function listSettingVariants({ roundCh, roundNineHalf, matchMethod }: Settings): SettingVariant[] {
  return [
    {
      changes: { roundCh: !roundCh },
      description: roundCh ? 'Leaving the Course Handicap unrounded' : 'Rounding the Course Handicap first',
    },
    {
      changes: { roundNineHalf: !roundNineHalf },
      description: roundNineHalf ? 'Leaving the 9-hole index unrounded' : 'Rounding the 9-hole index',
    },
    matchMethod === 'phDifference'
      ? { changes: { matchMethod: 'chDifference' }, description: 'Taking the allowance of the difference' }
      : {
          changes: { matchMethod: 'phDifference' },
          description: 'Taking strokes from the lowest Playing Handicap',
        },
  ];
}

/** Recalculates with the other choice of each rounding and match setting, and reports those that change `row`. */
export function findAlternatives(row: ReportRow, report: Report): Alternative[] {
  const rowIndex = report.rows.indexOf(row);

  return listSettingVariants(report.settings).flatMap(({ changes, description }) => {
    const { ph, matchStrokes } = buildReport(report.calculation, { ...report.settings, ...changes }).rows[
      rowIndex
    ];
    const otherPh = ph !== row.ph && formatNumber(ph);
    const otherStrokes =
      matchStrokes !== null && matchStrokes !== row.matchStrokes && formatCount(matchStrokes, 'stroke');
    if (!otherPh && !otherStrokes) return [];

    const outcome = joinParts([otherPh && `a Playing Handicap of ${otherPh}`, otherStrokes], ' and ');
    return {
      question: otherPh ? `Does the club’s board say ${otherPh}?` : `Does the club make it ${otherStrokes}?`,
      explanation: `${description} gives ${outcome}. You can change that in Settings.`,
    };
  });
}
