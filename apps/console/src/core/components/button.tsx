import { sizes } from '@northing/design';
import { LoaderCircleIcon, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import styles from './button.module.css';

export interface ButtonProps extends ComponentProps<'button'> {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly variant?: 'primary' | 'secondary' | 'plain' | 'danger' | 'toggle';
  readonly isPending?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isPending = false,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      // `disabled` would drop the keyboard focus.
      aria-disabled={isPending || undefined}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending ? <Spinner /> : Icon && <Icon size={sizes.smallIcon} />}
      <span>{label}</span>
    </button>
  );
}

export function IconButton({
  label,
  icon: Icon,
  variant = 'toggle',
  ...props
}: Omit<ButtonProps, 'isPending'> & { readonly icon: LucideIcon }): ReactNode {
  return (
    <button
      type="button"
      className={styles.iconButton}
      data-variant={variant}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={sizes.icon} />
    </button>
  );
}

export function Spinner(): ReactNode {
  return <LoaderCircleIcon size={sizes.smallIcon} className={styles.spinner} />;
}
