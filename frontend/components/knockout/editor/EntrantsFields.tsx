import { useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LIMITS, readNameList } from '@bowls/domain/common';
import { type Competition, entryFaults, entryWarnings, sayDrawShape } from '@bowls/domain/knockout';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Row } from '../../common/layout';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { type CompetitionValues, listOf, withLines } from './competitionForm';
import { EarlierListSheet } from './EarlierListSheet';

const MOST_REMARKS = 20;

interface Props {
  form: UseFormReturn<CompetitionValues>;
  clubId: string;
  isDrawn: boolean;
}

export function EntrantsFields({ form: { control, setValue, clearErrors }, clubId, isDrawn }: Props) {
  const [borrowing, setBorrowing] = useState(false);
  const [entrants, adding, format, mode] = useWatch({
    control,
    name: ['entrants', 'adding', 'format', 'mode'],
  });
  const { errors } = useFormState({ control, name: 'entrants' });
  const typed = withLines(entrants, adding);
  const list = readNameList(typed);
  const faults = entryFaults(list);
  const warnings = entryWarnings(list, format);
  const unshown = Math.max(0, faults.length - MOST_REMARKS) + Math.max(0, warnings.length - MOST_REMARKS);

  function setList(text: string) {
    setValue('entrants', text);
    setValue('adding', '');
    clearErrors('entrants');
  }

  const removeLine = (line: number) =>
    setList(
      typed
        .split(/\r\n|[\r\n]/)
        .filter((_, index) => index + 1 !== line)
        .join('\n'),
    );

  const removal = (line: number) => (
    <Button kind="plain" label={`Remove line ${line}`} onPress={() => removeLine(line)} />
  );

  function borrow(earlier: Competition) {
    if (list.length === 0) setValue('format', earlier.format);
    setList(withLines(typed, listOf(earlier)));
    setBorrowing(false);
  }

  return (
    <Card>
      <TextField
        control={control}
        name="entrants"
        label="Entrants"
        hint={
          isDrawn
            ? 'One to a line. Adding or removing a name discards the draw.'
            : 'One to a line. You can paste from an email or a spreadsheet.'
        }
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.list}
      />
      {faults.slice(0, MOST_REMARKS).map(({ line, message }) => (
        <Banner
          key={line}
          // The first fault may be showing already, as the box's own error.
          message={
            message === errors.entrants?.message
              ? `Line ${line}: ${list.find((name) => name.line === line)?.label.slice(0, LIMITS.name)}`
              : message
          }
          action={removal(line)}
        />
      ))}
      {warnings.slice(0, MOST_REMARKS).map(({ line, message }, index) => (
        <Banner key={index} tone="warning" message={message} action={removal(line)} />
      ))}
      {unshown > 0 && <Text color="quiet">And {unshown} more.</Text>}
      {list.length > 0 && list.length <= LIMITS.entrants && (
        <Banner tone="good" icon="account-tree" message={sayDrawShape(list.length, mode)} />
      )}
      <Row gap="sm" wrap style={styles.adding}>
        <TextField
          control={control}
          name="adding"
          label="Add one at a time"
          grow
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => setList(typed)}
        />
        <Button kind="tinted" label="Add" onPress={() => setList(typed)} />
      </Row>
      <Button
        kind="link"
        icon="content-copy"
        label="Use an earlier list"
        onPress={() => setBorrowing(true)}
      />
      {borrowing && <EarlierListSheet clubId={clubId} onPick={borrow} onClose={() => setBorrowing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { height: 184 }, adding: { alignItems: 'flex-end' } });
