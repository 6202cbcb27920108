import type { ReactNode } from 'react';

const WORD_JOINER = '\u2060';

/** A line may break after a dash, which would cut a score such as 17–17 in two. */
export const withWholeScores = (text: string): ReactNode =>
  text.replace(/([\d½])–(?=[\d½])/g, `$1–${WORD_JOINER}`);
