import { useState } from 'react';
import { refusedAs } from '@/services/failure';

/**
 * Gives a save the version that its form was opened on. Once that has been refused as stale, the
 * other change is on screen, and saving again goes over it.
 */
export function useEditedVersion(current: number | undefined, refetch?: () => Promise<unknown>) {
  const [opened] = useState(current);
  const [warned, setWarned] = useState(false);

  const withVersion = <Answer>(save: (version: number | undefined) => Promise<Answer>) =>
    save(warned ? (current ?? opened) : opened).catch(async (error) => {
      if (refusedAs(error, 'stale')) {
        await refetch?.();
        setWarned(true);
      }
      throw error;
    });

  return { withVersion, isOvertaken: current !== opened };
}
