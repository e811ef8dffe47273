import {
  type ExchangeContent,
  type ExportFormat,
  formatExchangeFile,
} from '@northing/formats';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Touchable } from '@/core/components/touchable';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { ActionFooter, ScrollBody } from '../action-layout';
import { SelectionMark } from '../selection-mark';
import { useSharingFeature } from '../sharing-context';

const FORMATS = ['gpx', 'kml', 'geojson'] as const;

interface FileChannelProps {
  readonly content: ExchangeContent;
  /** Shown above the formats. */
  readonly children: ReactNode;
}

export function FileChannel({
  content,
  children,
}: FileChannelProps): ReactNode {
  const { composer } = useSharingFeature();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('gpx');
  const { submit: shareFile, isPending } = useResultMutation({
    run: () =>
      catchAsError('share.error.fileFailed', () =>
        composer.shareFile(formatExchangeFile(content, selectedFormat))
      ),
  });

  return (
    <>
      <ScrollBody>
        {children}
        <View role="radiogroup" aria-label={t('share.file.format')}>
          {FORMATS.map((format, index) => (
            <CardSegment key={format} index={index} rowCount={FORMATS.length}>
              <Touchable
                role="radio"
                aria-checked={format === selectedFormat}
                onPress={() => setSelectedFormat(format)}
              >
                <ListRow
                  title={t(`share.file.${format}`)}
                  subtitle={t(`share.file.${format}.hint`)}
                  trailing={
                    <SelectionMark isSelected={format === selectedFormat} />
                  }
                />
              </Touchable>
            </CardSegment>
          ))}
        </View>
      </ScrollBody>
      <ActionFooter>
        <Button
          icon={ShareIcon}
          label={t('share.file.open')}
          isPending={isPending}
          onPress={shareFile}
        />
      </ActionFooter>
    </>
  );
}
