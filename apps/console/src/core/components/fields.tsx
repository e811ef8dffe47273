import { type ComponentProps, type ReactNode, useId } from 'react';

import styles from './fields.module.css';

interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string | null;
}

interface ControlAttributes {
  readonly id: string;
  readonly 'aria-invalid': boolean;
  readonly 'aria-describedby': string | undefined;
}

/** Frames a control with its label, and its error or hint. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {
  readonly children: (attributes: ControlAttributes) => ReactNode;
}): ReactNode {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;
  return (
    <div className={styles.field}>
      <div className={styles.frame}>
        <label className="label" htmlFor={id}>
          {label}
        </label>
        {children({
          id,
          'aria-invalid': Boolean(error),
          'aria-describedby': messageId,
        })}
      </div>
      {error ? (
        <p id={messageId} role="alert" className="secondary danger">
          {error}
        </p>
      ) : (
        hint && (
          <p id={messageId} className="secondary">
            {hint}
          </p>
        )
      )}
    </div>
  );
}

export interface TextFieldProps
  extends FieldProps, Omit<ComponentProps<'input'>, 'onChange'> {
  readonly onChange: (text: string) => void;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(attributes) => (
        <input
          autoComplete="off"
          {...attributes}
          {...props}
          onChange={({ target }) => onChange(target.value)}
        />
      )}
    </Field>
  );
}

interface SelectProps<T> {
  readonly value: T;
  readonly options: readonly T[];
  readonly getLabel: (option: T) => string;
  readonly onChange: (option: T) => void;
}

export function Select<T extends string | number>({
  options,
  getLabel,
  onChange,
  ...props
}: SelectProps<T> & Omit<ComponentProps<'select'>, 'onChange'>): ReactNode {
  return (
    <select
      {...props}
      onChange={({ target }) =>
        onChange(options[target.selectedIndex] ?? props.value)
      }
    >
      {options.map((option) => (
        <option key={option} value={option}>
          {getLabel(option)}
        </option>
      ))}
    </select>
  );
}

export function SelectField<T extends string | number>({
  label,
  hint,
  error,
  ...props
}: FieldProps & SelectProps<T>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(attributes) => <Select<T> {...attributes} {...props} />}
    </Field>
  );
}
