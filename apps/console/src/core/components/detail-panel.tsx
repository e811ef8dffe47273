import type { ReactNode } from 'react';

import styles from './detail-panel.module.css';
import { PanelHeader } from './dialog';

interface DetailPanelProps {
  readonly title: string;
  readonly summary: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Floats over the map and describes what is selected on it. */
export function DetailPanel({
  title,
  summary,
  onClose,
  children,
}: DetailPanelProps): ReactNode {
  return (
    <section className={styles.details} aria-label={title}>
      <PanelHeader title={title} onClose={onClose} />
      <p className="secondary">{summary}</p>
      {children}
    </section>
  );
}
