import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/use-required-context';
import type { Entity } from '../../group/domain/entity';
import type { TimedReport } from '../../group/domain/timed-report';
import {
  useEntitiesQuery,
  useGroupSession,
  useSessionStatus,
} from '../../group/presentation/group-context';
import { useEditor } from '../../objects/presentation/editor-context';
import { selectReportsAt } from '../../replay/domain/position-history';
import type { Playback } from '../../replay/domain/replay-store';
import { usePlayback } from '../../replay/presentation/replay-context';
import { usePositionHistories } from '../../replay/presentation/use-position-histories';
import {
  groupReportsByFreshness,
  type VisibleReports,
} from '../domain/visible-reports';

/** The clock ticks every second, which is too often to classify every report. */
const CLASSIFICATION_INTERVAL_MS = 10_000;

const NO_ENTITIES: readonly Entity[] = [];

interface EntitySelection {
  readonly selectedId: string | null;
  readonly selectEntity: (entityId: string | null) => void;
}

/** The team as the screen shows it: live, or at the time of a replay. */
interface TeamView extends EntitySelection {
  readonly entities: readonly Entity[];
  readonly entitiesById: ReadonlyMap<string, Entity>;
  /** The latest report of each entity at `timeMs`. */
  readonly findReport: (entityId: string) => TimedReport | undefined;
  readonly visibleReports: VisibleReports;
  readonly timeMs: number;
}

const TeamContext = createContext<TeamView | null>(null);

export function useTeam(): TeamView {
  return useRequiredContext(TeamContext);
}

export function TeamProvider({ children }: PropsWithChildren): ReactNode {
  const { data: entities = NO_ENTITIES } = useEntitiesQuery();
  const nowMs = useSessionStatus('nowMs');
  const playback = usePlayback();
  const findReport = useReportLookup(playback);
  const selection = useEntitySelection();
  const timeMs = playback?.timeMs ?? nowMs;

  const entitiesById = useMemo(
    () => new Map(entities.map((entity) => [entity.id, entity])),
    [entities]
  );
  const roundedTimeMs = timeMs - (timeMs % CLASSIFICATION_INTERVAL_MS);
  const visibleReports = useMemo(
    () =>
      groupReportsByFreshness(
        entities.map(({ id }) => findReport(id)),
        roundedTimeMs
      ),
    [entities, findReport, roundedTimeMs]
  );

  const view: TeamView = {
    entities,
    entitiesById,
    findReport,
    visibleReports,
    timeMs,
    ...selection,
  };
  return <TeamContext value={view}>{children}</TeamContext>;
}

function useReportLookup(playback: Playback | null): TeamView['findReport'] {
  const recentReports = useStore(useGroupSession().reports.store);
  const { histories } = usePositionHistories(playback);
  const pastReports = useMemo(
    () => playback && selectReportsAt(histories, playback.timeMs),
    [histories, playback]
  );
  return useCallback(
    (id) => (pastReports ? pastReports.get(id) : recentReports.get(id)?.at(-1)),
    [pastReports, recentReports]
  );
}

function useEntitySelection(): EntitySelection {
  const editor = useEditor();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectEntity = useCallback(
    (entityId: string | null) => {
      // The entity's details and the editor share one panel.
      editor.closeIdleDraft();
      setSelectedId(entityId);
    },
    [editor]
  );
  return { selectedId, selectEntity };
}
