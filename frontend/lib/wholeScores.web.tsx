const SCORE = /([\d½]+–[\d½]+)/;

// A style and not a hidden character, so that a score can still be found in the page and copied.
export const withWholeScores: typeof import('./wholeScores').withWholeScores = (text) =>
  text.split(SCORE).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
