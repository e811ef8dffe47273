import type { ComponentProps, ReactNode } from 'react';

interface FormProps extends ComponentProps<'form'> {
  readonly onSubmit: () => void;
}

/** A form that its handler validates and sends. */
export function Form({ onSubmit, ...props }: FormProps): ReactNode {
  return (
    <form
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
      {...props}
    />
  );
}
