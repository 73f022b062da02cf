import { createContext, useContext } from 'react';

export const MaxFontScaleContext = createContext(Infinity);

/** The lower of `ownMax` and the enclosing view's limit, or undefined if there is neither. */
export function useMaxFontScale(ownMax?: number | null): number | undefined {
  const maxScale = Math.min(ownMax ?? Infinity, useContext(MaxFontScaleContext));
  return maxScale === Infinity ? undefined : maxScale;
}
