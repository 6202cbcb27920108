import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { sayFullDate, sayTime } from '@bowls/domain/common';
import { IconButton } from '../common/Button';
import { Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { useScheme } from '../theme';
import { type LabelProps, Labelled, useBoxStyles } from './Labelled';

export interface WhenBoxProps extends LabelProps {
  mode: 'date' | 'time';
  /** "2027-05-08" or "14:30" on the club's clock, or "" for none. */
  value: string;
  onChange: (value: string) => void;
}

// The picker's Date only carries what its face shows: no zone is applied either way.
const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    say: sayFullDate,
    face: (date: string) => (date ? parseISO(`${date}T12:00`) : new Date()),
  },
  time: { pattern: 'HH:mm', say: sayTime, face: (time: string) => parseISO(`2000-01-15T${time || '14:00'}`) },
};

/** A date or a time, from the system's own picker. */
export function WhenBox({ mode, value, onChange, ...labels }: WhenBoxProps) {
  const { box, faulty } = useBoxStyles();
  const scheme = useScheme();
  const [picking, setPicking] = useState(false);
  const { pattern, say, face } = MODES[mode];
  // iOS shows its wheels in the page and reports only a turn, so what they open on is taken as chosen.
  const inPage = Platform.OS === 'ios';

  function toggle() {
    if (inPage && !value) onChange(format(face(''), pattern));
    setPicking(!picking);
  }

  function clear() {
    setPicking(false);
    onChange('');
  }

  return (
    <Labelled {...labels} grow={labels.grow && !(inPage && picking)}>
      <Row gap="none">
        <Tappable
          aria-label={labels.label}
          aria-valuetext={value ? say(value) : 'Not set'}
          onPress={toggle}
          style={[box, styles.face, Boolean(labels.error) && faulty]}
        >
          <Text color={value ? 'text' : 'quiet'}>{value ? say(value) : `Choose a ${mode}`}</Text>
        </Tappable>
        {value !== '' && <IconButton icon="close" label={`Clear ${labels.label}`} onPress={clear} />}
      </Row>
      {picking && (
        <DateTimePicker
          mode={mode}
          value={face(value)}
          display={inPage ? 'spinner' : 'default'}
          themeVariant={scheme}
          onChange={({ type }, picked) => {
            if (!inPage) setPicking(false);
            if (type === 'set' && picked) onChange(format(picked, pattern));
          }}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ face: { flex: 1, justifyContent: 'center' } });
