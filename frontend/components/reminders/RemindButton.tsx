import { Platform } from 'react-native';
import { counted } from '@bowls/domain/common';
import { type Game, alertsFor, hasStarted } from '@bowls/domain/reminders';
import { askPermission, usePermission } from '@/store/permission';
import { addReminder, removeReminder, useReminders } from '@/store/reminders';
import { toast } from '@/store/toasts';
import { Button, IconButton } from '../common/Button';
import { silenceOf } from './silence';

interface Props {
  game: Game;
  /** The icon alone, where a row has no room for words. */
  compact?: boolean;
}

/** Sets a game's reminder, or takes it off. A game that has started has no button. */
export function RemindButton({ game, compact }: Props) {
  const isSet = useReminders().some(({ id }) => id === game.id);
  const permission = usePermission();
  if (hasStarted(game, new Date())) return null;

  async function set() {
    addReminder(game);
    const silence = silenceOf(permission === 'granted' ? permission : await askPermission());
    const count = alertsFor(game, new Date()).length;
    if (silence) toast.warning(silence);
    else if (count === 0) toast.warning('This game is too soon for any alert.');
    else
      toast.good(
        `${counted(count, 'alert')} set${Platform.OS === 'web' ? ', shown while this app is open' : ''}`,
      );
  }

  const label = isSet ? 'Reminder set' : 'Remind me';
  const icon = isSet ? 'alarm-on' : 'add-alarm';
  const toggle = () => (isSet ? removeReminder(game) : set());
  const spoken = `${label}: ${game.title}`;
  return compact ? (
    <IconButton icon={icon} color="green" label={spoken} onPress={toggle} />
  ) : (
    <Button kind={isSet ? 'tinted' : 'link'} icon={icon} label={label} aria-label={spoken} onPress={toggle} />
  );
}
