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
import { usePlayback } from '../../replay/presentation/replay-context';
import { usePositionHistories } from '../../replay/presentation/use-position-histories';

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
  readonly timeMs: number;
}

const NO_ENTITIES: readonly Entity[] = [];

const TeamContext = createContext<TeamView | null>(null);

export function useTeam(): TeamView {
  return useRequiredContext(TeamContext);
}

export function TeamProvider({ children }: PropsWithChildren): ReactNode {
  const { data: entities = NO_ENTITIES } = useEntitiesQuery();
  const recentReports = useStore(useGroupSession().reports.store);
  const nowMs = useSessionStatus('nowMs');
  const playback = usePlayback();
  const { histories } = usePositionHistories(playback);
  const selection = useEntitySelection();

  const entitiesById = useMemo(
    () => new Map(entities.map((entity) => [entity.id, entity])),
    [entities]
  );
  const pastReports = useMemo(
    () => playback && selectReportsAt(histories, playback.timeMs),
    [histories, playback]
  );
  const findReport = useCallback(
    (id: string) =>
      pastReports ? pastReports.get(id) : recentReports.get(id)?.at(-1),
    [pastReports, recentReports]
  );

  const view: TeamView = {
    entities,
    entitiesById,
    findReport,
    timeMs: playback?.timeMs ?? nowMs,
    ...selection,
  };
  return <TeamContext value={view}>{children}</TeamContext>;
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
