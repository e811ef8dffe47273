import './composer-dialog.css';

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { composerStore } from './browser-sharing';

const TITLES = {
  sms: 'SMS composer',
  mail: 'E-mail composer',
  'share-sheet': 'Share sheet',
  clipboard: 'Clipboard',
};

/** Shows what a composer of the phone would have received. */
export function ComposerDialog(): ReactNode {
  const { message } = useStore(composerStore);
  if (message === null) return null;

  const { target, subject, text, file } = message;
  return (
    <dialog
      className="composer-dialog"
      ref={(dialog) => dialog?.showModal()}
      onClose={() => composerStore.setState({ message: null })}
    >
      <h2>{TITLES[target]} (simulated)</h2>
      {subject && <p>Subject: {subject}</p>}
      {text && <pre>{text}</pre>}
      {file && (
        <a
          download={file.fileName}
          href={`data:${file.mimeType},${encodeURIComponent(file.text)}`}
        >
          Download {file.fileName}
        </a>
      )}
      <form method="dialog">
        {text && (
          <button onClick={() => navigator.clipboard.writeText(text)}>
            Copy and close
          </button>
        )}
        <button>Close</button>
      </form>
    </dialog>
  );
}
