import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Navigate, Route, Routes } from 'react-router';

import { CardScreen } from './core/components/card-screen';
import { QueryFallback } from './core/components/empty-state';
import { FatalErrorScreen } from './core/components/fatal-error-screen';
import { t } from './core/i18n/translate';
import { useThemeVariables } from './core/theme/use-theme';
import { ToastHost } from './core/toasts/toast-host';
import type { GroupServices } from './create-group-services';
import {
  AccountContext,
  type MemberAccount,
  useAccountQuery,
} from './features/account/presentation/account-context';
import { EnrolmentScreen } from './features/account/presentation/enrolment-screen';
import { SignInScreen } from './features/account/presentation/sign-in-screen';
import { MapUploaderContext } from './features/base-maps/presentation/map-uploader-context';
import { GroupContext } from './features/group/presentation/group-context';
import { ManageScreen } from './features/manage/presentation/manage-screen';
import { MapScreen } from './features/map/presentation/map-screen';
import { EditorContext } from './features/objects/presentation/editor-context';
import { ReplayContext } from './features/replay/presentation/replay-context';

interface AppRootProps {
  readonly getGroupServices: (account: MemberAccount) => GroupServices;
}

export function AppRoot(props: AppRootProps): ReactNode {
  useThemeVariables();
  return (
    <ErrorBoundary fallback={<FatalErrorScreen />}>
      <CurrentScreen {...props} />
      <ToastHost />
    </ErrorBoundary>
  );
}

function CurrentScreen({ getGroupServices }: AppRootProps): ReactNode {
  const query = useAccountQuery();
  if (query.data === undefined) {
    return (
      <CardScreen title={t('common.appName')}>
        <QueryFallback query={query} />
      </CardScreen>
    );
  }
  if (query.data === null) return <SignInScreen />;
  if (query.data.group === null)
    return <EnrolmentScreen account={query.data} />;

  const account = { ...query.data, group: query.data.group };
  const { session, editor, replayStore, mapUploader } =
    getGroupServices(account);
  return (
    <AccountContext key={account.group.id} value={account}>
      <GroupContext value={session}>
        <EditorContext value={editor}>
          <ReplayContext value={replayStore}>
            <MapUploaderContext value={mapUploader}>
              <Routes>
                <Route path="/" element={<MapScreen />}>
                  <Route path="manage/:pageName" element={<ManageScreen />} />
                </Route>
                <Route path="*" element={<Navigate to="/" replace />} />
              </Routes>
            </MapUploaderContext>
          </ReplayContext>
        </EditorContext>
      </GroupContext>
    </AccountContext>
  );
}
