import { useWindowDimensions } from 'react-native';

import { useAppStore } from '@/app/app-context';
import { useLayoutMetrics } from '@/components/theme';
import type { Mode } from '@/lib/data/schemas/draft';

/** The width of a row's margins and other controls. */
const RESERVED_WIDTHS: Record<Mode, number> = { single: 188, mixed: 296 };
const AVERAGE_CHARACTER_WIDTH = 9;

/** Whether the names need a line of their own. All rows wrap together, so that their columns stay aligned. */
export function useWrappedRows(mode: Mode): boolean {
  const { width } = useWindowDimensions();
  const { fontScale, isCompact, hasLargeText } = useLayoutMetrics();
  const maxNameLength = (width / fontScale - RESERVED_WIDTHS[mode]) / AVERAGE_CHARACTER_WIDTH;
  const hasLongName = useAppStore('calculation', ({ draft }) =>
    draft.players.some((row) => row.name.length > maxNameLength),
  );

  return hasLongName || hasLargeText || (mode === 'mixed' && isCompact);
}
