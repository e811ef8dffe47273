import { sizes } from '@northing/design';
import type { ReactNode } from 'react';

import styles from './card-screen.module.css';

interface CardScreenProps {
  readonly title: string;
  readonly message?: string;
  readonly children: ReactNode;
}

/** A screen without a map: one centred card under the app's mark. */
export function CardScreen({
  title,
  message,
  children,
}: CardScreenProps): ReactNode {
  return (
    <main className={styles.screen}>
      <div className={styles.card}>
        <img
          src="/icon.svg"
          alt=""
          width={sizes.mapButton}
          height={sizes.mapButton}
        />
        <h1>{title}</h1>
        {message && <p className={styles.message}>{message}</p>}
        {children}
      </div>
    </main>
  );
}
