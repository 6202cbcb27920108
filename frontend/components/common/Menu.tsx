import { useState } from 'react';
import { Platform } from 'react-native';
import { BandButton } from '../shell/BandButton';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

// iOS will not present a dialog or the share sheet while this one is still being dismissed.
const SHEET_CLOSING_MS = 200;

export interface MenuEntry {
  title: string;
  detail?: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

interface Props {
  title: string;
  /** `false` entries are left out, so that one can be written `isAdmin && { … }`. */
  entries: (MenuEntry | false)[];
}

export function MenuSheet({ title, entries, onClose }: Props & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose} flush>
      {entries.map(
        (entry, index) =>
          entry && (
            <ListRow
              key={index}
              {...entry}
              onPress={() => {
                onClose();
                if (Platform.OS === 'ios') setTimeout(entry.onPress, SHEET_CLOSING_MS);
                else entry.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

/** The "More" button of a header band. */
export function Menu(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <BandButton icon="more-vert" label="More" onPress={() => setOpen(true)} />
      {open && <MenuSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
