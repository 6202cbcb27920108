import type { ComponentProps } from 'react';
import { IconButton } from '../common/Button';
import { useColors } from '../theme';

export function BandButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton color="onBand" style={{ backgroundColor: useColors().bandShade }} {...props} />;
}
