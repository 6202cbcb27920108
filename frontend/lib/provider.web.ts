import type * as Phone from './provider';

const KEY = 'provider-visit';

/** The whole tab goes to the provider, since pop-ups get blocked or lost. `returnedVisit` picks up the answer. */
export const askProvider: typeof Phone.askProvider = async (visit) => {
  sessionStorage.setItem(KEY, JSON.stringify(visit));
  window.location.assign(visit.url);
  return null;
};

/** Null unless the answer in the address is to a visit that this tab began. */
export const returnedVisit: typeof Phone.returnedVisit = () => {
  const answer = new URLSearchParams(window.location.hash.slice(1));
  const visit = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as Phone.Visit | null;
  if (visit?.state !== answer.get('state')) return null;
  return {
    visit,
    answer: { idToken: answer.get('idToken') ?? '', displayName: answer.get('displayName') ?? '' },
  };
};
