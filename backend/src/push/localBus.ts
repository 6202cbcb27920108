import type { SignalBus, SignalListener } from './signals';

/** For SQLite, which one process serves. */
export function localBus(): SignalBus {
  let listener: SignalListener | undefined;
  return {
    connected: true,
    async beforeCommit() {},
    afterCommit(signals) {
      for (const signal of signals) listener?.onSignal(signal);
    },
    async listen(next) {
      listener = next;
    },
    async close() {},
  };
}
