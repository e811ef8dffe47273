import { type ReactNode, useRef } from 'react';

import { Button, type ButtonProps } from './button';

interface FileButtonProps extends ButtonProps {
  readonly accept: string;
  readonly onPick: (file: File) => void;
}

export function FileButton({
  accept,
  onPick,
  ...props
}: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...props} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Otherwise picking the same file again fires no event.
          target.value = '';
          if (file) onPick(file);
        }}
      />
    </>
  );
}
