import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FORMATS, brokenRule, capitalised, counted } from '@bowls/domain/common';
import { useEditedVersion } from '@/hooks/useEditedVersion';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { recall, remember } from '@/store/remembered';
import { toast } from '@/store/toasts';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Row } from '../../common/layout';
import { ChoiceField, TextField } from '../../forms/fields';
import { Screen } from '../../shell/Screen';
import { type Opened, competitionHref } from '../CompetitionGate';
import { useCompetitionWrite } from '../saving';
import {
  type CompetitionValues,
  alterationsOf,
  competitionForm,
  editOf,
  entrantsOf,
  valuesOf,
} from './competitionForm';
import { EntrantsFields } from './EntrantsFields';

const FORMAT_OPTIONS = FORMATS.map((value) => ({ value, label: capitalised(value) }));
const MODES = [
  { value: 'preliminary', label: 'Preliminary round' },
  { value: 'full', label: 'Full bracket' },
];
const ORDERS = [
  { value: 'random', label: 'At random' },
  { value: 'listed', label: 'Keep my order' },
];

interface Unsaved {
  id: string;
  values: Partial<CompetitionValues>;
}

/** Whatever is typed is kept on the device until it is saved, so there is no need to ask before leaving. */
export function CompetitionEditor({ clubId, competition, refetch }: Partial<Opened> & { clubId: string }) {
  const isPublished = competition !== undefined && competition.status !== 'draft';
  // A list typed for a draft must not come back, unseen, in the shorter form of a published competition.
  const [key] = useState(`unsaved-${isPublished ? 'details' : 'competition'}|${competition?.id ?? clubId}`);
  const [unsaved, setUnsaved] = useState(() => recall<Unsaved>(key));
  const [id, setId] = useState(() => competition?.id ?? unsaved?.id ?? newId());
  const { withVersion, isOvertaken } = useEditedVersion(competition?.version, refetch);
  const [opened] = useState(() => valuesOf(competition));
  const write = useCompetitionWrite(id);
  const form = useForm({
    resolver: zodResolver(competitionForm),
    defaultValues: { ...opened, ...unsaved?.values },
  });
  const { control, subscribe, reset } = form;
  const wantsDraw = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && remember(key, { id, values: alterationsOf(values, opened) } satisfies Unsaved),
      }),
    [subscribe, key, id, opened],
  );

  const { submit, busy, problem } = useSubmit(form, async (values) => {
    const { mode, order } = values;
    if (wantsDraw.current && entrantsOf(values).length < 2) {
      throw brokenRule('too_few', 'A draw needs at least 2 entrants.', 'entrants');
    }
    const edit = editOf(values, competition && opened);
    const saved = await withVersion((version) => write('put', '', { ...edit, clubId, version }));
    remember(key, undefined);
    if (wantsDraw.current) await write('post', '/draw', { mode, order, version: saved.version });
    else toast.good(isPublished ? 'Saved' : 'Draft saved. Only admins can see it.');
    if (competition) goBack(competitionHref(id));
    else if (wantsDraw.current) router.replace(competitionHref(id));
    else goBack('/');
  });
  const save = (thenDraw: boolean) => () => {
    wantsDraw.current = thenDraw;
    return submit();
  };

  function startAgain() {
    reset(opened);
    remember(key, undefined);
    setUnsaved(undefined);
    // The old id may have been saved after all, if only the reply was lost.
    if (!competition) setId(newId());
  }

  return (
    <Screen
      title={competition ? 'Edit competition' : 'New competition'}
      subtitle={competition?.name}
      parent={competition ? competitionHref(id) : '/'}
      footer={
        <>
          <Banner message={problem} />
          <Row gap="sm" wrap>
            {!isPublished && (
              <Button grow kind="plain" label="Save draft" onPress={save(false)} disabled={busy} />
            )}
            <Button grow label={isPublished ? 'Save' : 'Draw'} onPress={save(!isPublished)} busy={busy} />
          </Row>
        </>
      }
    >
      {competition && isOvertaken && !busy && (
        <Banner
          tone="warning"
          message={`This has changed since you opened it. It is now ${competition.name}, with ${counted(competition.entrants.length, 'entrant')}. Only what you have altered will be saved.`}
        />
      )}
      {unsaved && (
        <Banner
          tone="plain"
          message="This is what you typed last time. It is not saved yet."
          action={<Button kind="plain" label="Discard it" onPress={startAgain} />}
        />
      )}
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        <ChoiceField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
      </Card>
      {!isPublished && (
        <>
          <EntrantsFields form={form} clubId={clubId} isDrawn={Boolean(competition?.draw)} />
          <Card>
            <ChoiceField
              control={control}
              name="mode"
              label="If the numbers need byes"
              options={MODES}
              hint="A full bracket starts everyone in round 1 and shows the byes on the sheet."
            />
            <ChoiceField
              control={control}
              name="order"
              label="Order"
              options={ORDERS}
              hint="Keep your order to record a draw made from a hat."
            />
          </Card>
        </>
      )}
      <Card>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          multiline
          hint="Optional: rules, handicaps, who to ring."
        />
      </Card>
    </Screen>
  );
}
