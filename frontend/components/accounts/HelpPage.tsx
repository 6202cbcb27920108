import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Section } from '../common/Section';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Screen } from '../shell/Screen';
import { space } from '../theme';
import { HELP } from './help';

export function HelpPage() {
  return (
    <Screen title="Help" parent="/settings">
      {Object.entries(HELP).map(([title, answers]) => (
        <Section key={title} title={title}>
          <Card flush>
            {Object.entries(answers).map(([question, answer]) => (
              <Question key={question} question={question} answer={answer} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

function Question({ question, answer }: { question: string; answer: string }) {
  const [open, setOpen] = useState(false);
  return (
    <Column gap="none" style={styles.entry}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Text variant="strong" grow>
          {question}
        </Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Tappable>
      {open && <Text style={styles.answer}>{answer}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  question: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  answer: { paddingBottom: space.md },
});
