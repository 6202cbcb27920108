import { type Game, hasStarted } from '@bowls/domain/reminders';
import { addReminder, removeReminder, useReminders } from '@/store/reminders';
import { Button, IconButton } from '../common/Button';

interface Props {
  game: Game;
  /** The icon alone, where a row has no room for words. */
  compact?: boolean;
}

/** Sets a game's reminder, or takes it off. A game that has started has no button. */
export function RemindButton({ game, compact }: Props) {
  const isSet = useReminders().some(({ id }) => id === game.id);
  if (hasStarted(game, new Date())) return null;

  const label = isSet ? 'Reminder set' : 'Remind me';
  const icon = isSet ? 'alarm-on' : 'add-alarm';
  const toggle = () => (isSet ? removeReminder(game) : addReminder(game));
  const spoken = `${label}: ${game.title}`;
  return compact ? (
    <IconButton icon={icon} color="green" label={spoken} onPress={toggle} />
  ) : (
    <Button kind={isSet ? 'tinted' : 'link'} icon={icon} label={label} aria-label={spoken} onPress={toggle} />
  );
}
