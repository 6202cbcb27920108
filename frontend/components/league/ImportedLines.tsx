import { counted, sayFullDate, sayTime } from '@bowls/domain/common';
import { type ImportPreview, type League, sayFixture, sayPairing } from '@bowls/domain/league';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { ShowMore } from '../common/ShowMore';
import { Text } from '../common/Text';

type Line = ImportPreview['fixtures'][number];

// What would be overwritten matters most, so it comes first.
const EFFECTS = [
  { effect: 'changed', label: 'Changed', tone: 'warning' },
  { effect: 'new', label: 'New', tone: 'good' },
  { effect: 'same', label: 'Already there', tone: 'plain' },
] as const;

/** With pasted `text`, each line at fault is quoted, since a text box has no line numbers. */
export function ImportProblems({ problems, text }: Pick<ImportPreview, 'problems'> & { text: string }) {
  if (problems.length === 0) return null;
  const lines = text.split(/\r\n?|\n/);
  return (
    <>
      <Banner
        message={`${counted(problems.length, 'line')} to put right. Nothing is saved until every line can be read.`}
      />
      <ShowMore items={problems} step={10} noun="problems">
        {(shown) => (
          <Card flush>
            {shown.map(({ line, message }, index) => (
              <ListRow
                key={index}
                title={`Line ${line}: ${message}`}
                detail={lines[line - 1]?.replace(/\t+/g, ' · ').slice(0, 200)}
              />
            ))}
          </Card>
        )}
      </ShowMore>
    </>
  );
}

function sayDetail({ line, date, time, venue, was }: Line) {
  return [`Line ${line}`, sayFullDate(date), time && sayTime(time), venue, was && `Was: ${was}`]
    .filter(Boolean)
    .join(' · ');
}

export function ImportedLines({
  league,
  preview: { fixtures, notes },
}: {
  league: League;
  preview: ImportPreview;
}) {
  if (fixtures.length === 0) return null;
  const groups = EFFECTS.map((look) => ({
    ...look,
    lines: fixtures.filter(({ effect }) => effect === look.effect),
  })).filter(({ lines }) => lines.length > 0);
  return (
    <Section title="Preview">
      <Text variant="strong" role="status">
        {groups.map(({ lines, label }) => `${lines.length} ${label.toLowerCase()}`).join(', ')}
      </Text>
      {notes.map((note) => (
        <Banner key={note} tone="plain" message={note} />
      ))}
      {groups.map(({ effect, label, tone, lines }) => (
        <ShowMore key={effect} items={lines} step={30} noun="lines">
          {(shown) => (
            <Card flush>
              {shown.map((line, index) => (
                <ListRow
                  key={index}
                  title={line.status === 'scheduled' ? sayPairing(line) : sayFixture(line, league)}
                  detail={sayDetail(line)}
                  trailing={<Pill tone={tone} label={label} />}
                />
              ))}
            </Card>
          )}
        </ShowMore>
      ))}
    </Section>
  );
}
