import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useController, useFormContext, useFormState, useWatch, get } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { type League, type Side, type TypedResult, pointsWarning, readFigure } from '@bowls/domain/league';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { ChoiceSheet } from '../forms/SelectField';
import { space, useTextScale } from '../theme';
import { type Figure, FigureBox } from './FigureBox';

export interface ResultHandle {
  /** Moves to the first box. False if there is none. */
  start: () => boolean;
}

interface Props extends Record<Side, string> {
  /** Where the result is in the surrounding form. */
  name: string;
  scoring: League['scoring'];
  ref?: Ref<ResultHandle>;
  /** Enter was pressed in the last box. */
  onDone?: () => void;
}

const takesFigures = ({ outcome }: TypedResult) => outcome !== 'postponed' && outcome !== 'void';

/** One fixture's boxes for shots and points, and the way to say that it was not played. */
export function ResultFields({ name, scoring, ref, onDone, ...teams }: Props) {
  const { setValue } = useFormContext();
  const result: TypedResult = useWatch({ name });
  const { errors } = useFormState({ name });
  const { field: outcome } = useController({ name: `${name}.outcome` });
  const [choosing, setChoosing] = useState(false);
  const scale = useTextScale();
  // The form's own setFocus waits a tick, in which a quick typist's next digit lands in the old box.
  const inputs = useRef(new Map<string | undefined, TextInput | null>());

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

  function focusBox(index: number) {
    inputs.current.get(boxes[index])?.focus();
    return index < boxes.length;
  }
  useImperativeHandle(ref, () => ({ start: () => focusBox(0) }));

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
                onInput={(box, input) => inputs.current.set(box, input)}
                onEnter={(box) => focusBox(boxes.indexOf(box) + 1) || onDone?.()}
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

const styles = StyleSheet.create({
  end: { justifyContent: 'flex-end' },

  outcome: { alignSelf: 'flex-start', marginBottom: -space.sm },
});
