import { useState } from 'react';
import { useController, useFormContext, useFormState, useWatch, get } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { type League, type Side, type TypedResult, pointsWarning, readFigure } from '@bowls/domain/league';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { useBoxStyles } from '../forms/Labelled';
import { ChoiceSheet } from '../forms/SelectField';
import { space, type, useTextScale } from '../theme';

type Figure = 'Shots' | 'Points';

interface Props extends Record<Side, string> {
  /** Where the result is in the surrounding form. */
  name: string;
  scoring: League['scoring'];
  /** The result that Enter moves on to from this one's last box. */
  nextName?: () => string | undefined;
}

export const takesFigures = ({ outcome }: TypedResult) => outcome !== 'postponed' && outcome !== 'void';

/** One fixture's boxes for shots and points, and the way to say that it was not played. */
export function ResultFields({ name, scoring, nextName, ...teams }: Props) {
  const { setFocus, setValue } = useFormContext();
  const result: TypedResult = useWatch({ name });
  const { errors } = useFormState({ name });
  const { field: outcome } = useController({ name: `${name}.outcome` });
  const [choosing, setChoosing] = useState(false);
  const scale = useTextScale();

  const figures: Figure[] = !takesFigures(result)
    ? []
    : scoring === 'entered'
      ? ['Shots', 'Points']
      : ['Shots'];
  const boxes = ['home', 'away'].flatMap((side) => figures.map((figure) => `${name}.${side}${figure}`));
  const width = 24 + 44 * scale;
  const outcomes = [
    { value: 'score', label: 'Played, or still to play' },
    { value: 'postponed', label: 'Postponed' },
    { value: 'void', label: 'Void' },
    { value: 'home', label: `Conceded by ${teams.home}` },
    { value: 'away', label: `Conceded by ${teams.away}` },
  ];
  const said =
    result.outcome === 'score' ? undefined : outcomes.find(({ value }) => value === result.outcome)?.label;

  function choose(value: string) {
    // The shots of a game that was played are not to be carried into a concession unnoticed.
    const concedes = (one: string) => one === 'home' || one === 'away';
    if (value !== result.outcome && (concedes(value) || concedes(result.outcome))) {
      for (const box of ['homeShots', 'awayShots', 'homePoints', 'awayPoints'])
        setValue(`${name}.${box}`, '');
    }
    outcome.onChange(value);
  }

  function moveOn(from: string) {
    const following = nextName?.();
    const next = boxes[boxes.indexOf(from) + 1] ?? (following && `${following}.homeShots`);
    if (next) setFocus(next);
  }

  return (
    <Column gap="sm">
      {figures.length > 1 && (
        <Row gap="sm" style={styles.end} aria-hidden>
          {figures.map((figure) => (
            <Text key={figure} variant="smallStrong" color="quiet" centred style={{ width }}>
              {figure}
            </Text>
          ))}
        </Row>
      )}
      {(['home', 'away'] as const).map((side) => (
        <Row key={side} gap="sm" wrap style={styles.end}>
          <Text variant="strong" style={{ flexGrow: 1, flexBasis: 100 * scale, minWidth: 0 }}>
            {teams[side]}
          </Text>
          <Row gap="sm">
            {figures.map((figure) => (
              <FigureBox
                key={figure}
                name={`${name}.${side}${figure}`}
                figure={figure}
                team={teams[side]}
                width={width}
                onEnter={moveOn}
              />
            ))}
          </Row>
        </Row>
      ))}
      <Banner
        message={boxes.map((box) => get(errors, `${box}.message`) as string | undefined).find(Boolean)}
      />
      {figures.length > 1 && (
        <Banner
          tone="warning"
          message={pointsWarning({
            homeShots: readFigure(result.homeShots),
            awayShots: readFigure(result.awayShots),
            homePoints: readFigure(result.homePoints),
            awayPoints: readFigure(result.awayPoints),
          })}
        />
      )}
      <Button
        kind={said ? 'tinted' : 'link'}
        icon="expand-more"
        label={said ?? 'Not played?'}
        aria-label={`${said ?? 'Not played?'} ${teams.home} v ${teams.away}`}
        onPress={() => setChoosing(true)}
        style={styles.outcome}
      />
      {choosing && (
        <ChoiceSheet
          label="What happened?"
          options={outcomes}
          value={result.outcome}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}

interface BoxProps {
  name: string;
  figure: Figure;
  team: string;
  width: number;
  onEnter: (name: string) => void;
}

function FigureBox({ name, figure, team, width, onEnter }: BoxProps) {
  const { box, faulty } = useBoxStyles();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextInput
      ref={ref}
      aria-label={`${figure} for ${team}`}
      aria-invalid={fieldState.invalid}
      inputMode={figure === 'Points' ? 'decimal' : 'numeric'}
      enterKeyHint="next"
      submitBehavior="submit"
      autoComplete="off"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onEnter(name)}
      style={[box, styles.box, { width }, fieldState.invalid && faulty]}
    />
  );
}

const styles = StyleSheet.create({
  end: { justifyContent: 'flex-end' },
  box: { ...type.title, textAlign: 'center', paddingHorizontal: space.xs },
  outcome: { alignSelf: 'flex-start', marginBottom: -space.sm },
});
