import type { ReactNode } from 'react';

import styles from './switch-row.module.css';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <label className={styles.row}>
      <span className={styles.texts}>
        <strong>{title}</strong>
        <span className="secondary">{subtitle}</span>
      </span>
      <input
        type="checkbox"
        role="switch"
        className={styles.switch}
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
