import { useEffect } from 'react';

const fetchScreens = () =>
  Promise.allSettled([import('./DetailsPages'), import('./OwnCardPage'), import('./SignPage')]);

/** A card is kept where there is no signal, and a browser may have no service worker to supply its screens. */
export const useScreensAhead = () => useEffect(() => void fetchScreens(), []);
