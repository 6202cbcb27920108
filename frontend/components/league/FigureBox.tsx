import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { useBoxStyles } from '../forms/Labelled';
import { space, type } from '../theme';

export type Figure = 'Shots' | 'Points';

interface Props {
  name: string;
  figure: Figure;
  team: string;
  width: number;
  onInput: (name: string, input: TextInput | null) => void;
  onEnter: (name: string) => void;
}

export function FigureBox({ name, figure, team, width, onInput, onEnter }: Props) {
  const { box, faulty } = useBoxStyles();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  // A browser selects a moment after the focus, which in an empty box could catch the first digit typed.
  const [wasFilled] = useState(value !== '');
  return (
    <TextInput
      ref={(input) => {
        ref(input);
        onInput(name, input);
      }}
      aria-label={`${figure} for ${team}`}
      aria-invalid={fieldState.invalid}
      inputMode={figure === 'Points' ? 'decimal' : 'numeric'}
      enterKeyHint="next"
      submitBehavior="submit"
      autoComplete="off"
      selectTextOnFocus={wasFilled}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onEnter(name)}
      style={[box, styles.box, { width }, fieldState.invalid && faulty]}
    />
  );
}

const styles = StyleSheet.create({
  box: { ...type.title, textAlign: 'center', paddingHorizontal: space.xs },
});
