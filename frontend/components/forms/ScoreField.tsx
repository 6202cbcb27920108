import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { space, type, useTextScale } from '../theme';
import { Labelled, useBoxStyles } from './Labelled';

/** Any larger, and a long surname is wider than a phone. */
const NAME_GROWTH = 1.6;

interface Props<Values extends FieldValues, Checked> extends TextInputProps {
  control: Control<Values, unknown, Checked>;
  /** The form holds the digits as typed, so that a blank is never taken for 0. */
  name: Path<Values>;
  side: string;
  /** A line under the side's name, such as "Home". */
  detail?: string;
  ref?: Ref<{ focus: () => void }>;
}

/** A side's name, and a large box for its score. */
export function ScoreField<Values extends FieldValues, Checked>({
  control,
  name,
  side,
  detail,
  ref,
  ...input
}: Props<Values, Checked>) {
  const { box, faulty } = useBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref: register, value, onChange, onBlur } = field;
  const scale = useTextScale();
  const width = 32 + 56 * scale;
  const label = `Score for ${side}`;
  // The box goes under the name sooner than break a word of it.
  const longestWord = Math.max(11, ...side.split(/[\s-]/).map((word) => word.length));
  const nameWidth = longestWord * 10.5 * Math.min(scale, NAME_GROWTH);
  // A browser selects a moment after the focus, which in an empty box could catch the first digit typed.
  const [wasFilled] = useState(value !== '');
  const error = fieldState.error?.message;
  const inner = useRef<TextInput>(null);
  const handle = () => ({ focus: () => inner.current?.focus() });
  useImperativeHandle(ref, handle);
  useImperativeHandle(register, handle);

  return (
    <Labelled label={label} error={error} hideLabel>
      <Row wrap>
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: nameWidth }}>
          <Text variant="heading" maxFontSizeMultiplier={NAME_GROWTH}>
            {side}
          </Text>
          {detail ? (
            <Text variant="small" color="quiet">
              {detail}
            </Text>
          ) : null}
        </Column>
        <TextInput
          ref={inner}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus={wasFilled}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[box, styles.figures, { width }, Boolean(error) && faulty]}
          {...input}
        />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  figures: { ...type.score, textAlign: 'center', paddingHorizontal: space.xs },
});
