import { type Ref, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { space, type, useTextScale } from '../theme';
import { Labelled, useBoxStyles } from './Labelled';

interface Props<Values extends FieldValues, Checked> extends TextInputProps {
  control: Control<Values, unknown, Checked>;
  /** The form holds the digits as typed, so that a blank is never taken for 0. */
  name: Path<Values>;
  side: string;
  /** A line under the side's name, such as "Home". */
  detail?: string;
  /** What screen readers call the box: "Score for" and the side, unless given. */
  label?: string;
  ref?: Ref<{ focus: () => void }>;
}

/** A side's name, and a large box for its score. */
export function ScoreField<Values extends FieldValues, Checked>({
  control,
  name,
  side,
  detail,
  label = `Score for ${side}`,
  ref,
  ...input
}: Props<Values, Checked>) {
  const { box, faulty } = useBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref: register, value, onChange, onBlur } = field;
  const scale = useTextScale();
  const width = 32 + 56 * scale;
  const error = fieldState.error?.message;
  const inner = useRef<TextInput>(null);
  const handle = () => ({ focus: () => inner.current?.focus() });
  useImperativeHandle(ref, handle);
  useImperativeHandle(register, handle);

  return (
    <Labelled label={label} error={error} hideLabel>
      <Row wrap>
        <Column gap="none" style={{ flexGrow: 1, flexBasis: 110 * scale }}>
          <Text variant="heading">{side}</Text>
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
          selectTextOnFocus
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
