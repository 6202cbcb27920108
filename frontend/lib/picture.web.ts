export const pictureOf: typeof import('./picture').pictureOf = ({ drawing }, size) =>
  new Promise((resolve) => drawing.toDataURL(resolve, size));
