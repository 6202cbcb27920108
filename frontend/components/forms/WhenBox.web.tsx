import type { CSSProperties } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { space, useScheme } from '../theme';
import { Labelled, useBoxStyles } from './Labelled';
import type { WhenBoxProps } from './WhenBox';

export function WhenBox({ mode, value, onChange, ...labels }: WhenBoxProps) {
  const { box, faulty } = useBoxStyles();
  const { paddingHorizontal, paddingVertical, ...look } = StyleSheet.flatten<TextStyle>([
    box,
    Boolean(labels.error) && faulty,
  ]);
  const frame = { padding: space.sm, borderStyle: 'solid', boxSizing: 'border-box', width: '100%' };
  return (
    <Labelled {...labels}>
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
