import { Overlays } from '../shell/Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet on a phone and a dialog on a desktop. Open while mounted. */
export const Sheet = (props: SheetProps) => <SheetFrame {...props} above={<Overlays inSheet />} />;
