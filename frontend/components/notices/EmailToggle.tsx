import { useState } from 'react';
import type { NoticeSettings } from '@bowls/domain/notices';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/store/toasts';
import { Toggle } from '../forms/Toggle';
import { ConfirmAddressSheet, sendAddressCode } from './ConfirmAddressSheet';
import { useSettingsWrites } from './useNoticeSettings';

export function EmailToggle({ emailOptIn, emailConfirmed }: NoticeSettings) {
  const { choose } = useSettingsWrites();
  const [step, setStep] = useState<'unsent' | 'asking' | 'putAway'>('unsent');

  const turn = useAction(async (on: boolean) => {
    await choose({ emailOptIn: on });
    toast.good(on ? 'Emails are on' : 'Emails are off');
  });
  // Closing the sheet to go and read the email must not cancel the code in it.
  const askForCode = useAction(async () => {
    if (step === 'unsent') await sendAddressCode();
    setStep('asking');
  });

  function change(on: boolean) {
    if (emailConfirmed) turn.run(on);
    else if (!askForCode.busy) askForCode.run();
  }

  return (
    <>
      <Toggle
        label="Email me"
        detail={
          askForCode.busy ? 'Sending you a code…' : 'What I miss, at most every ten minutes for each club'
        }
        value={emailOptIn}
        onChange={change}
      />
      {step === 'asking' && (
        <ConfirmAddressSheet
          onClose={() => setStep('putAway')}
          onConfirmed={() => {
            setStep('unsent');
            turn.run(true);
          }}
        />
      )}
    </>
  );
}
