import { FileUpIcon } from 'lucide-react';
import type { Result } from 'neverthrow';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { Dialog } from '../../../core/components/dialog';
import { Field } from '../../../core/components/fields';
import { FileButton } from '../../../core/components/file-button';
import { t } from '../../../core/i18n/translate';
import {
  type ImportCandidates,
  readImportFile,
  readImportText,
} from '../domain/read-import';
import { ImportPreview } from './import-preview';

/** A file, or typed or pasted text. */
export type ImportInput = File | string;

interface ImportDialogProps {
  readonly input: ImportInput;
  /** `null` closes the dialog. */
  readonly onChange: (input: ImportInput | null) => void;
}

export function ImportDialog({
  input,
  onChange,
}: ImportDialogProps): ReactNode {
  const result = useImportResult(input);
  const isText = typeof input === 'string';

  return (
    <Dialog
      title={isText ? t('import.title') : input.name}
      onClose={() => onChange(null)}
    >
      {isText && (
        <Field label={t('import.text')} hint={t('import.text.hint')}>
          {(attributes) => (
            <textarea
              {...attributes}
              rows={3}
              placeholder={t('import.text.placeholder')}
              value={input}
              onChange={({ target }) => onChange(target.value)}
            />
          )}
        </Field>
      )}
      {result?.isErr() && (
        <p role="alert" className="danger">
          {result.error}
        </p>
      )}
      {result?.isOk() ? (
        <ImportPreview
          candidates={result.value}
          onClose={() => onChange(null)}
        />
      ) : (
        <FileButton
          variant="secondary"
          icon={FileUpIcon}
          label={t('exchange.pickFile')}
          accept=".gpx,.kml,.kmz,.geojson,.json"
          isPending={!isText && result === null}
          onPick={onChange}
        />
      )}
    </Dialog>
  );
}

type ImportResult = Result<ImportCandidates, string>;

/** Returns `null` for blank text, and while a file is being read. */
function useImportResult(input: ImportInput): ImportResult | null {
  const [lastRead, setLastRead] = useState<{
    file: File;
    result: ImportResult;
  }>();

  useEffect(() => {
    if (typeof input === 'string') return;
    void readImportFile(input).then((result) =>
      setLastRead({ file: input, result })
    );
  }, [input]);

  return useMemo(() => {
    if (typeof input === 'string')
      return input.trim() ? readImportText(input) : null;
    return lastRead?.file === input ? lastRead.result : null;
  }, [input, lastRead]);
}
