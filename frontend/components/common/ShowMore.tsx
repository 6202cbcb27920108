import { type ReactNode, useState } from 'react';
import { Button } from './Button';

interface Props<Item> {
  items: Item[];
  /** How many are drawn at first, and with each press. */
  step: number;
  /** What the items are called, in the plural. */
  noun: string;
  children: (shown: Item[]) => ReactNode;
}

/** The start of a list that may be very long, within a page that scrolls. */
export function ShowMore<Item>({ items, step, noun, children }: Props<Item>) {
  const [count, setCount] = useState(step);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          kind="plain"
          label={`Show more ${noun} (${items.length - count} left)`}
          onPress={() => setCount(count + step)}
        />
      )}
    </>
  );
}
