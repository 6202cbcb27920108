import { StyleSheet } from 'react-native';
import { TABLE_COLUMNS, type TableRow } from '@bowls/domain/league';
import { space, useTextScale } from '../theme';

/**
 * The widths that the headings and the rows share. Nothing is ever hidden or scrolled sideways: with room,
 * a team takes one line; on a phone its figures go under its name; in large text they wrap, each with its label.
 */
export function useTableLayout(table: TableRow[], width: number) {
  const scale = useTextScale();
  const isLine = width / scale >= 690;
  const isWrapped = width / scale < 310;
  const digits = TABLE_COLUMNS.map(({ short, say }) =>
    Math.max(2, short.length - 1, ...table.map((row) => say(row).length)),
  );
  return {
    isLine,
    isWrapped,
    row: [shared.row, isLine && shared.roomy],
    position: [shared.centred, { width: 32 * scale }],
    middle: [shared.middle, isLine && shared.across],
    name: isLine && shared.middle,
    figures: [shared.across, isLine && { width: 280 * scale }, isWrapped && shared.wrapped],
    figure: digits.map((count) => [shared.figure, !isWrapped && { flex: count + 0.6 }]),
    points: [shared.centred, { minWidth: isWrapped ? 0 : 52 * scale }],
    form: [shared.centred, { width: 120 * scale }],
  };
}

export type TableLayout = ReturnType<typeof useTableLayout>;

const shared = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  roomy: { gap: space.sm, paddingHorizontal: space.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  middle: { flex: 1, minWidth: 0 },
  across: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap', columnGap: space.lg, paddingLeft: space.xs },
  figure: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
