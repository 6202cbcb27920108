import { Switch } from 'react-native';
import { ListRow } from '../common/ListRow';
import { useColors } from '../theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row for a flush `Card`. Its words can be tapped too, since a switch is a small target. */
export function Toggle({ label, detail, value, onChange }: Props) {
  const colors = useColors();
  const thumb = { thumbColor: colors.onBand, activeThumbColor: colors.onBand };
  return (
    <ListRow
      title={label}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.main }}
          {...thumb}
        />
      }
    />
  );
}
