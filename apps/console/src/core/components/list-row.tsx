import type { ReactNode } from 'react';

import styles from './list-row.module.css';

interface ListRowProps {
  readonly title: string;
  readonly subtitle: string;
  readonly leading: ReactNode;
  readonly trailing?: ReactNode;
  readonly isSelected?: boolean;
  readonly onClick?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onClick,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <span className={styles.texts}>
        <strong className="truncated" title={title}>
          {title}
        </strong>
        <span className="secondary truncated">{subtitle}</span>
      </span>
      {trailing}
    </>
  );
  if (onClick === undefined) return <div className={styles.row}>{content}</div>;

  return (
    <button
      type="button"
      className={styles.button}
      aria-current={isSelected}
      onClick={onClick}
    >
      {content}
    </button>
  );
}
