export function moveFocusTo(heading: HTMLElement | null): void {
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/** Returns the way to give the focus back, which must wait until the page is no longer inert. */
export function rememberFocus(): () => void {
  const element = document.activeElement as HTMLElement | null;
  return () => requestAnimationFrame(() => element?.focus({ preventScroll: true }));
}
