/** Two names are the same when their keys are: case, spacing, quote style and Unicode form are ignored. */
export const nameKey = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’`]/g, "'")
    .replace(/[\s\u200b]+/g, '');

/** Looser than `nameKey`, for search boxes: "sian" finds "Siân". */
export const searchKey = (name: string) =>
  nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export interface ListedName {
  /** Counted from 1, blank lines included, so that it matches what the typist sees. */
  line: number;
  label: string;
}

// "1.", "2)", "3<tab>" or a bullet; "4th Battalion" and "1066 Club" keep their digits.
const LIST_MARK = /^(?:\(?\d{1,3}(?:[.)](?!\d)| *\t|\s+[-–]\s)|[•·▪◦*]|[-–]\s)\s*/;
const QUOTED = /^"([^"]*)"$/;

/** Reads one name a line from text typed or pasted; a spreadsheet's cells become "A / B". */
export function readNameList(pasted: string): ListedName[] {
  return pasted
    .split(/\r\n|[\r\n]/)
    .map((raw, index) => ({
      line: index + 1,
      label: raw
        .trimStart()
        .replace(LIST_MARK, '')
        .split('\t')
        .map((cell) =>
          cell
            .trim()
            .replace(/\u00a0/g, ' ')
            .replace(QUOTED, '$1'),
        )
        .filter(Boolean)
        .join(' / '),
    }))
    .filter(({ label }) => label !== '');
}
