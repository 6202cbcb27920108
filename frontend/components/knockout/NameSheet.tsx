import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { type Competition, entrantEdit, readSheet, sayStanding } from '@bowls/domain/knockout';
import { useSubmit } from '@/hooks/useSubmit';
import { toast } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../forms/fields';
import { useCompetitionWrite, useSeenVersion } from './saving';

const PURPOSES = {
  rename: { title: 'Correct', hint: 'The draw and its results stay as they are.' },
  replace: { title: 'Replace', hint: 'They take the same place in the draw, with its results so far.' },
  admit: {
    title: 'Late entry',
    hint: 'They play someone who had a bye and has not yet played, chosen by lot.',
  },
};

export interface Naming {
  purpose: keyof typeof PURPOSES;
  id: string;
  label?: string;
}

interface Props {
  competition: Competition;
  naming: Naming;
  onClose: () => void;
}

export function NameSheet({ competition, naming: { purpose, id, label = '' }, onClose }: Props) {
  const { title, hint } = PURPOSES[purpose];
  const write = useCompetitionWrite(competition.id);
  const seen = useSeenVersion(competition.id, competition.version);
  const form = useForm({
    resolver: zodResolver(entrantEdit.pick({ label: true })),
    defaultValues: { label: purpose === 'rename' ? label : '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (typed) => {
    const edit = { ...typed, isReplacement: purpose === 'replace', version: seen.version };
    const saved = await write('put', `/entrants/${id}`, edit).catch(seen.catchUp);
    const sheet = readSheet(saved);
    const entrant = sheet.entrant(id);
    if (entrant) toast.good(sayStanding(saved, sheet, entrant), { title: `${entrant.label} saved` });
    onClose();
  });

  return (
    <Sheet
      title={`${title} ${label}`.trim()}
      onClose={onClose}
      footer={<Button label="Save" onPress={submit} busy={busy} />}
    >
      <TextField
        control={form.control}
        name="label"
        label="Name"
        hint={hint}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Banner message={problem} />
    </Sheet>
  );
}
