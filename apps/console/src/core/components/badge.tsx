import type { ReactNode } from 'react';

import styles from './badge.module.css';

interface BadgeProps {
  readonly fillColor: string;
  readonly color?: string;
  readonly children: ReactNode;
}

/** A filled circle. Inside a map marker it is smaller and outlined. */
export function Badge({ fillColor, color, children }: BadgeProps): ReactNode {
  return (
    <span
      aria-hidden
      className={styles.badge}
      style={{ color, background: fillColor }}
    >
      {children}
    </span>
  );
}
