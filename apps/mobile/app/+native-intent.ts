/** A link may bring Tuckbox to the front, but never chooses a screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  // The initial path is not a link: it is the place that the session starts at.
  return initial ? path : null;
}
