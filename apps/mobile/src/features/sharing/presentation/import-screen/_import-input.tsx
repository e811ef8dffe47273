import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { TextField } from '@/core/components/text-field';
import type { AppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

import { ActionFooter, ScrollBody } from '../action-layout';
import { useImportState, useSharingFeature } from '../sharing-context';
import { MissingPartsNotice } from './_missing-parts-notice';

const FIELD_LINE_COUNT = 6;

export function ImportInput({
  error,
}: {
  readonly error: AppError | null;
}): ReactNode {
  const { importer } = useSharingFeature();
  const fieldText = useImportState((state) => state.fieldText);
  const incompleteMessage = useImportState((state) => state.incompleteMessage);

  return (
    <>
      <ScrollBody>
        {error && (
          <Card>
            <Notice
              icon={CircleAlert}
              color="danger"
              message={t(error.textKey, error.values)}
            />
          </Card>
        )}
        {incompleteMessage && (
          <Card>
            <MissingPartsNotice missingParts={incompleteMessage.missingParts} />
            <Divider />
            <Button
              variant="plain"
              label={t('import.startOver')}
              onPress={importer.discardIncompleteMessage}
            />
          </Card>
        )}
        <Card>
          <ListRow
            title={t('import.paste')}
            subtitle={t('import.paste.hint')}
            leading={<IconBadge icon={ClipboardPaste} />}
            onPress={importer.previewClipboard}
          />
          <Divider />
          <ListRow
            title={t('import.pickFile')}
            subtitle={t('import.pickFile.hint')}
            leading={<IconBadge icon={FolderOpen} />}
            onPress={importer.pickAndPreviewFile}
          />
        </Card>
        <ImportTextField />
      </ScrollBody>
      <ActionFooter>
        <Button
          label={t('import.preview')}
          isDisabled={fieldText.trim() === ''}
          onPress={() => importer.previewText(fieldText)}
        />
      </ActionFooter>
    </>
  );
}

function ImportTextField(): ReactNode {
  const { setFieldText } = useSharingFeature().importer;
  const fieldText = useImportState((state) => state.fieldText);

  return (
    <TextField
      multiline
      numberOfLines={FIELD_LINE_COUNT}
      textAlignVertical="top"
      autoCapitalize="none"
      autoCorrect={false}
      label={t('import.text')}
      placeholder={t('import.text.placeholder')}
      hint={t('import.text.hint')}
      value={fieldText}
      onChangeText={setFieldText}
      trailing={
        fieldText !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('import.text.clear')}
            onPress={() => setFieldText('')}
          />
        )
      }
    />
  );
}
