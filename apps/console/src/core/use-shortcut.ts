import { type Options, useHotkeys } from 'react-hotkeys-hook';
import { useMatch } from 'react-router';

/** Binds `keys` on the map screen, unless a dialog or a page covers it. */
export function useShortcut(
  keys: string,
  { run, ...options }: Options & { readonly run: () => void }
): void {
  const isMapScreen = useMatch('/') !== null;
  useHotkeys(keys, () => run(), {
    preventDefault: true,
    ...options,
    enabled: isMapScreen && (options.enabled ?? true),
    ignoreEventWhen: () => document.querySelector('dialog[open]') !== null,
  });
}
