import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { decodeImportRequest } from '../../domain/import-request';
import { useSharingFeature } from '../sharing-context';

type ImportParameters = { request?: string };

/** Previews each file, message or link that another app sends to the screen. */
export function useImportRequests(): void {
  const { previewRequest } = useSharingFeature().importer;
  const { request: parameter } = useLocalSearchParams<ImportParameters>();
  const navigation =
    useNavigation<NavigationProp<{ import: ImportParameters }>>();

  useEffect(() => {
    if (parameter === undefined) return;
    const request = decodeImportRequest(parameter);
    if (request !== null) void previewRequest(request);
    // Every share has the same parameter, so it is cleared for the next one.
    navigation.setParams({ request: undefined });
  }, [parameter, previewRequest, navigation]);
}
