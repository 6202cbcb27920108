import type { CSSProperties } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { field, sayFullDate } from '@bowls/domain/common';
import { space, useScheme } from '../theme';
import { Labelled, useBoxStyles } from './Labelled';
import type { WhenBoxProps } from './WhenBox';

export function WhenBox({ mode, value, onChange, ...labels }: WhenBoxProps) {
  const { box, faulty } = useBoxStyles();
  const { paddingHorizontal, paddingVertical, ...look } = StyleSheet.flatten<TextStyle>([
    box,
    Boolean(labels.error) && faulty,
  ]);
  // The box follows the browser's language, which may put the month first.
  const inWords = mode === 'date' && field.date.safeParse(value).success && sayFullDate(value);
  const frame = { padding: space.sm, borderStyle: 'solid', boxSizing: 'border-box', width: '100%' };
  return (
    <Labelled {...labels} hint={[inWords, labels.hint].filter(Boolean).join('. ')}>
      <input
        type={mode}
        aria-label={labels.label}
        aria-invalid={Boolean(labels.error)}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...look, ...frame, colorScheme: useScheme() } as CSSProperties}
      />
    </Labelled>
  );
}
