import { Fragment, type ReactNode, createContext, use, useEffect, useReducer } from 'react';

const Restart = createContext(() => {});

/** Holds an editor that may ask to be opened afresh. */
export function Restartable({ children }: { children: ReactNode }) {
  const [starts, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <Restart value={restart}>
      <Fragment key={starts}>{children}</Fragment>
    </Restart>
  );
}

/** An editor often opens on the device's old copy. Until something is typed, it can simply take the new one. */
export function useRestartIf(isOutdated: boolean) {
  const restart = use(Restart);
  useEffect(() => {
    if (isOutdated) restart();
  }, [isOutdated, restart]);
}
